import {
  CachesDirectoryPath,
  exists,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from "@dr.pogodin/react-native-fs";
import { base64, utf8 } from "@scure/base";
import { Platform } from "react-native";
import Share from "react-native-share";

import { reportError } from "../crashReports/reporter";

const CSV_FILE = { type: "text/csv", extension: ".csv" };
const JSON_FILE = { type: "application/json", extension: ".json" };

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\ufeff";

// Where react-native-share writes the file, and leaves it. On Android it adds the extension by itself.
const { folder, addsExtension } = Platform.select({
  android: { folder: `${CachesDirectoryPath}/Download`, addsExtension: true },
  default: { folder: TemporaryDirectoryPath, addsExtension: false },
});

const share = (name, { type, extension }, text) =>
  Share.open({
    url: `data:${type};base64,${base64.encode(utf8.decode(text))}`,
    type,
    filename: addsExtension ? name : name + extension,
    useInternalStorage: true,
    failOnCancel: false,
  });

export const shareCsv = (name, text, { forExcel = true } = {}) =>
  share(name, CSV_FILE, forExcel ? BYTE_ORDER_MARK + text : text);

export const shareJson = (name, value) =>
  share(name, JSON_FILE, JSON.stringify(value, null, 2));

/** For the end of a session. When a share sheet closes, the chosen app may have yet to read its file. */
export async function eraseSharedFiles() {
  try {
    if (!(await exists(folder))) return;

    for (const { path } of await readDir(folder))
      if (
        [CSV_FILE, JSON_FILE].some(({ extension }) => path.endsWith(extension))
      )
        await unlink(path);
  } catch (error) {
    reportError(error);
  }
}
