import { copyText } from "../../copyText";
import { IconButton } from "./IconButton";

export const CopyButton = ({ value, ...props }) => (
  <IconButton
    icon="copy"
    size={18}
    onPress={() => copyText(value)}
    {...props}
  />
);
