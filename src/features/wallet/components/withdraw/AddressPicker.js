import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDate } from "../../../../helpers/formatTime";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Button,
  EmptyState,
  QueryList,
  Sheet,
  SkeletonRows,
  TextTabs,
} from "../../../../shared/components";
import { gutter } from "../../../../theme";
import { useAddressBook, useRecentAddresses } from "../../queries";
import { AddressCard } from "../addresses/AddressCard";

const TABS = ["saved", "recent"];

const KnownAddresses = ({ network, onPick }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });
  const lists = {
    saved: useAddressBook(network),
    recent: useRecentAddresses(network),
  };

  const [chosenTab, setTab] = useState(undefined);
  const hasOnlyRecent =
    lists.saved.data?.length === 0 && lists.recent.data?.length > 0;
  const tab = chosenTab ?? (hasOnlyRecent ? "recent" : "saved");

  const renderCard = ({ item: place }) => (
    <AddressCard
      place={place}
      title={
        place.name ?? t("lastUsed", { date: formatDate(place.lastUsedAt) })
      }
      onPress={() => onPick(place)}
    />
  );

  return (
    <>
      <View style={styles.tabs}>
        <TextTabs
          divider
          options={TABS.map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      <QueryList
        key={tab}
        query={lists[tab]}
        skeleton={<SkeletonRows count={2} />}
        keyExtractor={({ address, memo }) => `${address}:${memo}`}
        renderItem={renderCard}
        inset={gutter.form}
        empty={<EmptyState compact title={t(`${tab}.none`)} />}
      />
    </>
  );
};

/** Offers the addresses that the user has saved, or lately withdrawn to, on a network. */
export const AddressPicker = ({ network, onPick }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  function pick(place) {
    close();
    onPick(place);
  }

  function manage() {
    close();
    openScreen(ROUTES.ADDRESS_BOOK);
  }

  return (
    <>
      <Button
        variant="soft"
        size="small"
        icon="book-open"
        label={t("title")}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <Sheet
        tall
        visible={isOpen}
        title={t("choose")}
        gap={14}
        footer={<Button variant="soft" label={t("open")} onPress={manage} />}
        onClose={close}
      >
        <KnownAddresses network={network} onPick={pick} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: gutter.form },
  button: { alignSelf: "flex-start", marginTop: -10, marginBottom: -4 },
});
