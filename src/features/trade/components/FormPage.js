import { isStopType, MODES } from "@tare/rules";
import { createContext, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { useFromDraft } from "../../../hooks";
import { IdlePart, PageBody, Skeleton } from "../../../shared/components";
import { gutter, TOUCH_TARGET, useIsShortPhone } from "../../../theme";
import { NarrowBook } from "../../markets";
import { BLANK_DRAFT } from "../helpers/draft";
import { useOrderForm } from "../hooks/useOrderForm";
import { OrderForm } from "./form/OrderForm";
import { ReviewButton } from "./form/ReviewButton";
import { LeveragePrimer } from "./LeveragePrimer";
import { WhileOpen } from "./WhileOpen";

// Enough to stand as high as the form.
const BOOK_LEVELS = 8;

const FormContext = createContext();

const FormState = ({ basis, children }) => (
  <FormContext value={useOrderForm(basis)}>{children}</FormContext>
);

const Book = () => {
  const { instrument, pickLevel } = useContext(FormContext);

  return (
    <NarrowBook
      instrument={instrument}
      levelsPerSide={BOOK_LEVELS}
      onPick={pickLevel}
    />
  );
};

const Review = () => <ReviewButton form={useContext(FormContext)} />;

const Form = ({ button }) => {
  const form = useContext(FormContext);

  return (
    <>
      <OrderForm form={form} button={button} />
      <WhileOpen visible={form.primer.visible}>
        <LeveragePrimer primer={form.primer} onAccept={form.acceptPrimer} />
      </WhileOpen>
    </>
  );
};

const Columns = ({ book, form }) => (
  <View style={styles.columns}>
    <View style={styles.book}>
      <IdlePart>{book}</IdlePart>
    </View>
    <View style={styles.form}>
      <IdlePart>{form}</IdlePart>
    </View>
  </View>
);

const hasStopFields = ({ hasStops, type }) => hasStops || isStopType(type);

/** The book beside the form. A keystroke repaints only those parts that read `FormContext`, and not the page. */
export const FormPage = ({ basis, isPushedDown, above, below }) => {
  const isLongForm =
    useFromDraft(basis.draftName, BLANK_DRAFT, hasStopFields) ||
    MODES[basis.mode].hasPositions;

  // The button leaves the form wherever the form's end would be out of sight.
  const pinsButton = useIsShortPhone() || isLongForm || isPushedDown;

  return (
    <FormState basis={basis}>
      <PageBody scroll gutter="trade" gap={4} footer={pinsButton && <Review />}>
        {above}
        <Columns
          book={<Book />}
          form={<Form button={!pinsButton && <Review />} />}
        />
        {below}
      </PageBody>
    </FormState>
  );
};

const blocks = (count, height) =>
  Array.from({ length: count }, (_, index) => (
    <Skeleton key={index} height={height} style={styles.block} />
  ));

export const FormPageSkeleton = () => (
  <View style={styles.skeleton}>
    <Columns book={blocks(16, 18)} form={blocks(8, TOUCH_TARGET)} />
  </View>
);

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: 12 },
  book: { flex: 38 },
  form: { flex: 62 },
  skeleton: { paddingHorizontal: gutter.trade },
  block: { marginTop: 8 },
});
