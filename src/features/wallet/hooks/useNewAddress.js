import { useNavigation } from "@react-navigation/native";
import {
  addressNameProblem,
  doubtAbout,
  normalizeName,
  readAddress,
  Refusal,
} from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useConfirmation, useDraft } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { queryKeys, showToast } from "../../../services";
import { saveAddress } from "../api";
import { useSavedAddress } from "../queries";
import {
  BLANK_DESTINATION,
  useDestinationFields,
} from "./useDestinationFields";
import { useNetwork } from "./useNetworks";

const BLANK = { name: "", network: "", ...BLANK_DESTINATION };

const useAddressDraft = () => useDraft("newAddress", BLANK);

/** Gives a function that opens the form with a payment's destination filled in. */
export function useOfferToSave() {
  const [, change] = useAddressDraft();

  return ({ network, address, memo }) => {
    change({
      ...BLANK,
      network,
      address,
      memo: memo ?? "",
      hasNoTag: memo === null,
    });
    openScreen(ROUTES.NEW_ADDRESS);
  };
}

export function useNewAddress() {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });
  const navigation = useNavigation();
  const [values, changeDraft, clear] = useAddressDraft();
  const terms = useNetwork(values.network);

  const saving = useConfirmation(saveAddress, {
    name: "saveAddress",
    invalidates: [queryKeys.addressBook()],
    describe: (sent) => t("save.title", { name: sent.name }),
    onSuccess() {
      clear();
      showToast(t("save.done"));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function change(changes) {
    saving.write.clearError();
    changeDraft(changes);
  }

  const fields = useDestinationFields(values, change, terms);
  const name = normalizeName(values.name);
  const nameProblem = addressNameProblem(name);
  const saved = useSavedAddress({
    ...fields.destination,
    address: readAddress(values.address, terms).address,
  });

  return {
    values,
    terms,
    fields,
    saving,
    nameProblem: name || fields.destination ? nameProblem?.reason : undefined,
    duplicateProblem:
      saved &&
      new Refusal("address_already_saved", { name: saved.name }).reason,
    isValid: Boolean(fields.destination) && !nameProblem && !saved,
    setName: (text) => change({ name: text }),
    setNetwork(network) {
      if (network !== values.network)
        change({ ...BLANK_DESTINATION, network, address: values.address });
    },
    review: () =>
      saving.review(
        { name, ...fields.destination },
        { doubt: doubtAbout(values.address, terms) },
      ),
  };
}
