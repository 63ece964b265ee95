import { Refusal } from "@tare/rules";
import { useTranslation } from "react-i18next";

import { useConfirmation, useExchange, useSheet } from "../../../hooks";
import { openScreen, ROUTES } from "../../../routes";
import { queryKeys, showToast } from "../../../services";
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Notice,
  Page,
  QueryList,
  Text,
} from "../../../shared/components";
import { WriteStatus } from "../../../shared/status";
import { gutter } from "../../../theme";
import { removeAddress } from "../api";
import { AddressCard } from "../components/addresses/AddressCard";
import { AllowlistCard } from "../components/addresses/AllowlistCard";
import { firstUnready } from "../helpers/firstUnready";
import { useAddressBook, useAllowlist } from "../queries";
import { ConfirmSheet } from "../components/ConfirmSheet";
import { SavedAddressSheet } from "../sheets/SavedAddressSheet";

const AddressBookScreen = () => {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });
  const book = useAddressBook();
  const allowlist = useAllowlist();
  const query = firstUnready(book, allowlist);
  const editing = useSheet("savedAddress", {
    id: null,
    savedName: "",
    name: "",
  });
  const removal = useConfirmation(removeAddress, {
    name: "removeAddress",
    invalidates: [queryKeys.addressBook()],
    describe: (sent) => t("remove.title", { name: sent.name }),
    onSuccess: () => showToast(t("remove.done")),
  });

  const limit = useExchange().limits.maxSavedAddresses;
  const isFull = book.data?.length >= limit;

  const footer = (
    <>
      {isFull && (
        <Notice message={new Refusal("address_book_full", { limit }).reason} />
      )}
      {!removal.visible && removal.write.status && (
        <WriteStatus write={removal.write} />
      )}
      <Button
        size="large"
        icon="plus"
        label={t("add")}
        disabled={isFull}
        onPress={() => openScreen(ROUTES.NEW_ADDRESS)}
      />
    </>
  );

  const renderItem = ({ item: saved }) => (
    <AddressCard
      place={saved}
      title={saved.name}
      right={
        <IconButton
          icon="more-vertical"
          label={t("manage", { name: saved.name })}
          size={20}
          color="muted"
          onPress={() =>
            editing.open({
              id: saved.id,
              savedName: saved.name,
              name: saved.name,
            })
          }
        />
      }
    />
  );

  return (
    <Page header={<Header title={t("title")} />} footer={footer}>
      <QueryList
        query={query}
        renderItem={renderItem}
        ListHeaderComponent={
          query.data && (
            <AllowlistCard
              allowlist={allowlist.data}
              savedCount={book.data.length}
            />
          )
        }
        empty={<EmptyState title={t("empty")} hint={t("emptyHint")} />}
        inset={gutter.form}
        onRefresh={() => Promise.all([book.refetch(), allowlist.refetch()])}
      />
      <SavedAddressSheet sheet={editing} onRemove={removal.review} />
      <ConfirmSheet
        confirmation={removal}
        title={t("remove.title", { name: removal.request?.name })}
        submitLabel={t("remove.submit")}
      >
        <Text color="muted">
          {t(allowlist.data?.enabled ? "remove.waitsAgain" : "remove.effect")}
        </Text>
      </ConfirmSheet>
    </Page>
  );
};

export default AddressBookScreen;
