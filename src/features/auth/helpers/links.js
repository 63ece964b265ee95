import i18next from "i18next";
import { Linking } from "react-native";

import { showToast } from "../../../services";
import { copyText } from "../../../shared/copyText";

export const openWebPage = (url) =>
  Linking.openURL(url).catch(() => showToast(i18next.t("auth:help.noBrowser")));

/** A phone without a mail app gets the address on its clipboard. */
export const writeMailTo = (email) =>
  Linking.openURL(`mailto:${email}`).catch(() => copyText(email));

/** The documents that the operator has published, of "terms" and "privacy". */
export const legalDocumentsOf = (operator) =>
  [
    { name: "terms", url: operator?.termsUrl },
    { name: "privacy", url: operator?.privacyUrl },
  ].filter(({ url }) => url);
