import Clipboard from "@react-native-clipboard/clipboard";
import { clamp, describeNetwork } from "@tare/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton, Row, TextField } from "../../../../shared/components";
import { ScanSheet } from "./ScanSheet";

const ROW_CHARACTERS = 22;
const MOST_ROWS = 4;

const rowsFor = (text) =>
  clamp(Math.ceil(text.length / ROW_CHARACTERS), 1, MOST_ROWS);

export const AddressField = ({ terms, fields, hint }) => {
  const { t } = useTranslation("wallet");
  const [isScanning, setIsScanning] = useState(false);
  const { address } = fields.values;

  const paste = async () => fields.paste(await Clipboard.getString());

  const actions = address ? (
    <IconButton
      icon="x-circle"
      label={t("withdraw.clearAddress")}
      size={18}
      color="muted"
      onPress={() => fields.typeAddress("")}
    />
  ) : (
    <Row gap={0}>
      <IconButton
        icon="clipboard"
        label={t("withdraw.paste")}
        size={18}
        onPress={paste}
      />
      <IconButton
        icon="maximize"
        label={t("scan.title")}
        size={18}
        onPress={() => setIsScanning(true)}
      />
    </Row>
  );

  return (
    <>
      <TextField
        multiline
        label={t("address")}
        placeholder={t("withdraw.addressOn", {
          network: describeNetwork(terms).name,
        })}
        value={address}
        error={fields.problems.address}
        hint={hint}
        onChangeText={fields.typeAddress}
        right={actions}
        rows={rowsFor(address)}
        autoComplete="off"
        spellCheck={false}
        submitBehavior="blurAndSubmit"
      />
      <ScanSheet
        visible={isScanning}
        route={terms}
        onRead={fields.fillRequest}
        onPaste={paste}
        onClose={() => setIsScanning(false)}
      />
    </>
  );
};
