import { useIsFocused } from "@react-navigation/native";
import { previewOrder } from "@tare/rules";
import { useEffect, useEffectEvent } from "react";
import useLatestCallback from "use-latest-callback";

import { useDraft, useTicker } from "../../../hooks";
import { BLANK_DRAFT, NO_SIZE, requestOf, termsOf } from "../helpers/draft";
import { hasFigures } from "../helpers/estimates";
import {
  affordablePart,
  sizeOf,
  startingPrice,
  textAfterStep,
} from "../helpers/sizing";
import { useOrderSubmission } from "./useOrderSubmission";
import { usePeekMarket } from "./useRulesMarket";
import { useTradingAccount } from "./useTradingAccount";

const SIZE_FIELDS = ["quantity", "total", "percent"];

export const useOrderDraft = (symbol, mode) =>
  useDraft(`order:${symbol}:${mode}`, BLANK_DRAFT);

/** The order form's state. It looks at the market only when the user acts, so no tick or delta renders it. */
export function useOrderForm(desk) {
  const { instrument, mode } = desk;
  const [draft, changeDraft] = useOrderDraft(instrument.symbol, mode);
  const account = useTradingAccount(instrument, mode);
  const peekMarket = usePeekMarket(instrument);
  const submission = useOrderSubmission({
    onPlaced: () => changeDraft({ ...NO_SIZE, keepsPrice: false }),
  });
  const funds = account.fundsFor(draft.side);

  function update(changes) {
    const edited = { ...draft, ...changes };
    const size = sizeOf(
      edited,
      termsOf(edited, desk),
      peekMarket(),
      account.fundsFor(edited.side),
    );

    changeDraft({ ...changes, ...size });
    return { ...edited, ...size };
  }

  function edit(changes) {
    const sizedBy =
      SIZE_FIELDS.find((field) => field in changes) ?? draft.sizedBy;
    const keepsPrice =
      draft.keepsPrice || "price" in changes || sizedBy in changes;

    submission.write.clearError();
    return update({ ...changes, sizedBy, keepsPrice });
  }

  function step(field, isUp) {
    edit({
      [field]: textAfterStep(
        { field, text: draft[field], isUp },
        termsOf(draft, desk),
        peekMarket(),
      ),
    });
  }

  // It keeps its identity, so that typing does not repaint the book.
  const pickLevel = useLatestCallback(({ price, size }) => {
    const priced =
      draft.type === "stop"
        ? { triggerPrice: price }
        : { type: "limit", price };
    if (draft.quantity !== "") return edit(priced);

    const terms = termsOf({ ...draft, ...priced }, desk);
    return edit({
      ...priced,
      quantity: affordablePart(size, terms, peekMarket(), funds),
    });
  });

  function review() {
    // Sized afresh, so that an order for 100% fits the price of this moment.
    const request = requestOf(edit({}), desk);
    const preview = request && previewOrder(request, peekMarket(), funds);
    const { subaccount } = account;

    if (hasFigures(preview))
      submission.review({ request, preview, instrument, subaccount, funds });
  }

  // Until the user sets a price or a size, the form starts from the market's each time that it comes into view.
  const isFocused = useIsFocused();
  const hasPrice = useTicker(instrument.symbol, ({ last }) => last !== null);
  const refresh = useEffectEvent(() =>
    update(draft.keepsPrice ? {} : { price: startingPrice(peekMarket()) }),
  );

  useEffect(() => {
    if (isFocused && hasPrice) refresh();
  }, [isFocused, hasPrice, account.isLoaded, account.subaccount?.id]);

  return {
    ...desk,
    draft,
    request: requestOf(draft, desk),
    account,
    funds,
    submission,
    edit,
    step,
    pickLevel,
    review,
  };
}
