import i18next from "i18next";
import Share from "react-native-share";

import { reportError, showToast } from "../../../services";

export async function shareText({ title, message }) {
  try {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  } catch (error) {
    reportError(error);
    showToast(i18next.t("account:shareFailed"));
  }
}
