import { addressNameProblem, normalizeName } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useSheetForm } from "../../../hooks";
import { queryKeys } from "../../../services";
import { Button, Sheet, TextField } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { renameAddress } from "../api";

/** Renames a saved address, or leads to removing it. */
export const SavedAddressSheet = ({ sheet, onRemove }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });
  const { id, savedName, name } = sheet.values;

  const renaming = useSheetForm(sheet, renameAddress, {
    name: "renameAddress",
    invalidates: [queryKeys.addressBook()],
    describe: (sent) => t("rename.request", { name: sent.name }),
  });
  const problem = addressNameProblem(normalizeName(name));

  function askToRemove() {
    renaming.close();
    onRemove({ id, name: savedName });
  }

  return (
    <Sheet
      visible={sheet.visible}
      title={savedName}
      gap={12}
      onClose={renaming.close}
    >
      <TextField
        label={t("name")}
        autoCapitalize="sentences"
        value={name}
        error={problem?.reason}
        onChangeText={(text) => renaming.change({ name: text })}
      />
      <WriteStatus write={renaming.write} />
      <WriteButton
        write={renaming.write}
        label={t("rename.submit")}
        disabled={Boolean(problem)}
        onPress={() => renaming.write.submit({ id, name })}
      />
      <Button
        variant="soft"
        icon="trash-2"
        label={t("remove.open")}
        onPress={askToRemove}
      />
    </Sheet>
  );
};
