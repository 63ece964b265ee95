import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDate } from "../../../../helpers/formatTime";
import { openScreen, ROUTES } from "../../../../routes";
import {
  Button,
  EmptyState,
  QueryList,
  QueryView,
  Sheet,
  SkeletonRows,
  TextTabs,
} from "../../../../shared/components";
import { gutter } from "../../../../theme";
import { useAddressBook, useRecentAddresses } from "../../queries";
import { AddressCard } from "../addresses/AddressCard";

const TABS = ["saved", "recent"];

const GAP = 14;

// More than these fill the sheet, which then draws only those in view.
const FEW = 4;

const keyOf = ({ address, memo }) => `${address}:${memo}`;

const KnownAddresses = ({ lists, isLong, onPick }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });

  const [chosenTab, setTab] = useState(undefined);
  const hasOnlyRecent =
    lists.saved.data?.length === 0 && lists.recent.data?.length > 0;
  const tab = chosenTab ?? (hasOnlyRecent ? "recent" : "saved");

  const renderCard = (place) => (
    <AddressCard
      place={place}
      title={
        place.name ?? t("lastUsed", { date: formatDate(place.lastUsedAt) })
      }
      onPress={() => onPick(place)}
    />
  );

  const states = {
    query: lists[tab],
    skeleton: <SkeletonRows count={2} />,
    empty: <EmptyState compact title={t(`${tab}.none`)} />,
  };

  return (
    <>
      <View style={isLong && styles.tabs}>
        <TextTabs
          divider
          options={TABS.map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {isLong ? (
        <QueryList
          key={tab}
          {...states}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderCard(item)}
          contentContainerStyle={styles.list}
        />
      ) : (
        <QueryView
          compact
          {...states}
          isEmpty={(places) => places.length === 0}
        >
          {(places) => (
            <View>
              {places.map((place) => (
                <View key={keyOf(place)}>{renderCard(place)}</View>
              ))}
            </View>
          )}
        </QueryView>
      )}
    </>
  );
};

/** Offers the addresses that the user has saved, or lately withdrawn to, on a network. */
export const AddressPicker = ({ network, onPick }) => {
  const { t } = useTranslation("wallet", { keyPrefix: "addressBook" });
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);

  const lists = {
    saved: useAddressBook(network),
    recent: useRecentAddresses(network),
  };
  const isLong = TABS.some((tab) => lists[tab].data?.length > FEW);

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
        tall={isLong}
        visible={isOpen}
        title={t("choose")}
        gap={isLong ? 0 : GAP}
        footer={<Button variant="soft" label={t("open")} onPress={manage} />}
        onClose={close}
      >
        <KnownAddresses lists={lists} isLong={isLong} onPick={pick} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { marginHorizontal: gutter.form },
  // The gap scrolls with the cards, so that they pass under the tabs' line.
  list: { paddingHorizontal: gutter.form, paddingTop: GAP },
  button: { alignSelf: "flex-start", marginTop: -10, marginBottom: -4 },
});
