import Clipboard from "@react-native-clipboard/clipboard";
import { useTranslation } from "react-i18next";
import { showToast } from "../overlays/showToast";
import { IconButton } from "./IconButton";

export const CopyButton = ({ value, ...props }) => {
  const { t } = useTranslation();

  const copy = () => {
    Clipboard.setString(value);
    showToast(t("copied"));
  };

  return <IconButton icon="copy" size={18} onPress={copy} {...props} />;
};
