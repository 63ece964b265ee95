import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { matchesSearch } from "../../../helpers/matchesSearch";
import { gutter } from "../../../theme";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Touchable } from "../basics/Touchable";
import { IconDisc } from "../display/IconDisc";
import { SearchField } from "../fields/SearchField";
import { ListCell } from "../layout/ListCell";
import { NoMatches } from "../states/NoMatches";
import { Sheet } from "../overlays/Sheet";

const MOST_UNSEARCHED = 30;

const OptionRow = ({ option, isChosen, onPress }) => (
  <Touchable
    role="radio"
    aria-checked={isChosen}
    onPress={onPress}
    style={styles.option}
  >
    <Row gap={12}>
      {option.left}

      <View style={styles.words}>
        <Text variant="row" weight="semibold">
          {option.label}
        </Text>
        {Boolean(option.description) && (
          <Text variant="caption" color="muted">
            {option.description}
          </Text>
        )}
      </View>

      {option.right}
      {isChosen && (
        <IconDisc icon="check" size={22} fill="primary" color="onPrimary" />
      )}
    </Row>
  </Touchable>
);

// A value may be a code that people know, such as a country's. A row's id is not one.
const codeOf = (value) => (/^\d+$/.test(value) ? "" : value);

const SearchableOptions = ({ options, renderOption }) => {
  const [search, setSearch] = useState("");
  const matches = options.filter(
    ({ value, label, description, keywords = [] }) =>
      matchesSearch(search, label, description, codeOf(value), ...keywords),
  );

  return (
    <>
      <SearchField
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      <FlashList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        CellRendererComponent={ListCell}
        ListEmptyComponent={<NoMatches search={search} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </>
  );
};

/** Picks one of `options`, and closes. Many are `searchable`, and only those in view are drawn. */
export const OptionSheet = ({
  options,
  value,
  onSelect,
  onClose,
  searchable = options.length > MOST_UNSEARCHED,
  ...sheetProps
}) => {
  const choose = (option) => {
    onClose();
    onSelect(option.value);
  };

  const renderOption = (option) => (
    <OptionRow
      option={option}
      isChosen={option.value === value}
      onPress={() => choose(option)}
    />
  );

  return (
    <Sheet tall={searchable} onClose={onClose} {...sheetProps}>
      {searchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        options.map((option) => (
          <View key={option.value}>{renderOption(option)}</View>
        ))
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  option: { minHeight: 52, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  search: { marginHorizontal: gutter.form, marginBottom: 8 },
  list: { paddingHorizontal: gutter.form },
});
