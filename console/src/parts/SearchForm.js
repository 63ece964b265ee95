import { TextInput } from "@mantine/core";
import { Search } from "react-feather";

/** It asks on Enter alone, since every search is a line in the log. */
export function SearchForm({ label, value, onSearch, className, ...props }) {
  function submit(event) {
    event.preventDefault();
    onSearch(event.target.elements.search.value.trim());
  }

  return (
    <form role="search" className={className} onSubmit={submit}>
      <TextInput
        key={value}
        name="search"
        type="search"
        autoComplete="off"
        spellCheck={false}
        aria-label={label}
        placeholder={label}
        defaultValue={value ?? ""}
        leftSection={<Search size={15} />}
        {...props}
      />
    </form>
  );
}
