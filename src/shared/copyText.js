import Clipboard from "@react-native-clipboard/clipboard";
import i18next from "i18next";

import { showToast } from "../services";

export function copyText(text) {
  Clipboard.setString(text);
  showToast(i18next.t("common:copied"));
}
