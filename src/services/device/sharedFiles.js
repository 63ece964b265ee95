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

const TYPE = "text/csv";
const EXTENSION = ".csv";

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\ufeff";

// Where react-native-share writes the file, and leaves it. On Android it adds the extension by itself.
const { folder, ending } = Platform.select({
  android: { folder: `${CachesDirectoryPath}/Download`, ending: "" },
  default: { folder: TemporaryDirectoryPath, ending: EXTENSION },
});

export const shareCsv = (name, text, { forExcel = true } = {}) =>
  Share.open({
    url: `data:${TYPE};base64,${base64.encode(utf8.decode(forExcel ? BYTE_ORDER_MARK + text : text))}`,
    type: TYPE,
    filename: name + ending,
    useInternalStorage: true,
    failOnCancel: false,
  });

/** For the end of a session. When a share sheet closes, the chosen app may have yet to read its file. */
export async function eraseSharedFiles() {
  try {
    if (!(await exists(folder))) return;

    for (const { path } of await readDir(folder))
      if (path.endsWith(EXTENSION)) await unlink(path);
  } catch (error) {
    reportError(error);
  }
}
