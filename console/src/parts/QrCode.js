import { QRCode } from "@mantine/core";

import { t } from "../texts.js";
import { color } from "../theme/theme.js";

export function QrCode({ value }) {
  return (
    <QRCode
      value={value}
      size={176}
      mx="auto"
      bdrs="md"
      color={color("qrInk")}
      bg={color("qrPaper")}
      aria-label={t("shell:qrCode")}
    />
  );
}
