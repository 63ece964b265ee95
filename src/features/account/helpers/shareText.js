import i18next from "i18next";
import Share from "react-native-share";

import { reportError } from "../../../services";
import { showToast } from "../../../shared/components";

export async function shareText({ title, message }) {
  try {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  } catch (error) {
    reportError(error);
    showToast(i18next.t("account:shareFailed"));
  }
}
