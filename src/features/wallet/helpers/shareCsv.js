import { base64, utf8 } from "@scure/base";
import { Platform } from "react-native";
import Share from "react-native-share";

const TYPE = "text/csv";

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\ufeff";

export const shareCsv = (name, text) =>
  Share.open({
    url: `data:${TYPE};base64,${base64.encode(utf8.decode(BYTE_ORDER_MARK + text))}`,
    type: TYPE,
    // Android adds the type's extension by itself.
    filename: Platform.OS === "android" ? name : `${name}.csv`,
    useInternalStorage: true,
    failOnCancel: false,
  });
