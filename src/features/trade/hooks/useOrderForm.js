import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import useLatestCallback from "use-latest-callback";

import { toTyped } from "../../../helpers/amounts";
import { useDraft, useTicker } from "../../../hooks";
import {
  BLANK_DRAFT,
  NO_SIZE,
  requestOf,
  takes,
  termsOf,
} from "../helpers/draft";
import { hasFigures, previewWithinFunds } from "../helpers/estimates";
import {
  affordablePart,
  sizeOf,
  startingPrice,
  textAfterStep,
} from "../helpers/sizing";
import { useOrderSubmission } from "./useOrderSubmission";
import { usePeekMarket, useRepaintWith } from "./useRulesMarket";
import { useTradingAccount } from "./useTradingAccount";

const SIZE_FIELDS = ["quantity", "total", "percent"];

export const useOrderDraft = (symbol, mode) =>
  useDraft(`order:${symbol}:${mode}`, BLANK_DRAFT);

/** The order form's state. The market renders it only by changing a quantity that follows a total or a percent. */
export function useOrderForm({ instrument, mode }) {
  const [typed, changeDraft] = useOrderDraft(instrument.symbol, mode);
  const account = useTradingAccount(instrument, mode);
  const peekMarket = usePeekMarket(instrument);
  const submission = useOrderSubmission({
    onPlaced: () =>
      changeDraft({ ...NO_SIZE, keepsPrice: false, reduceOnly: false }),
  });

  const desk = { instrument, mode, subaccountId: account.subaccount?.id };
  const funds = account.fundsFor(typed.side);
  const terms = termsOf(typed, desk);
  const size = () => sizeOf(typed, terms, peekMarket(), funds);
  useRepaintWith(
    instrument,
    () => typed.sizedBy !== "quantity" && size().quantity,
  );

  const draft = { ...typed, ...size() };
  const request = requestOf(draft, desk);

  function edit(changes) {
    const sizedBy =
      SIZE_FIELDS.find((field) => field in changes) ?? draft.sizedBy;
    const keepsPrice =
      draft.keepsPrice || "price" in changes || sizedBy in changes;

    submission.write.clearError();
    changeDraft({ ...changes, sizedBy, keepsPrice });
  }

  function step(field, isUp) {
    edit({
      [field]: textAfterStep(
        { field, text: draft[field], isUp },
        terms,
        peekMarket(),
      ),
    });
  }

  // It keeps its identity, so that typing does not repaint the book.
  const pickLevel = useLatestCallback((level) => {
    const price = toTyped(level.price);
    const priced = takes(draft.type, "triggerPrice")
      ? { triggerPrice: price }
      : { type: "limit", price };
    if (draft.quantity !== "") return edit(priced);

    const picked = termsOf({ ...draft, ...priced }, desk);
    return edit({
      ...priced,
      quantity: affordablePart(level.size, picked, peekMarket(), funds),
    });
  });

  function review() {
    const preview = request && previewWithinFunds(request, peekMarket(), funds);
    const { subaccount } = account;

    if (hasFigures(preview))
      submission.review({ request, preview, instrument, subaccount, funds });
  }

  // Until the user sets a price or a size, the form starts from the market's each time that it comes into view.
  const isFocused = useIsFocused();
  const hasPrice = useTicker(instrument.symbol, ({ last }) => last !== null);
  const refresh = useEffectEvent(() => {
    if (!draft.keepsPrice) changeDraft({ price: startingPrice(peekMarket()) });
  });

  useEffect(() => {
    if (isFocused && hasPrice) refresh();
  }, [isFocused, hasPrice, account.isLoaded, account.subaccount?.id]);

  return {
    ...desk,
    draft,
    terms,
    request,
    peekMarket,
    account,
    funds,
    submission,
    edit,
    step,
    pickLevel,
    review,
  };
}
