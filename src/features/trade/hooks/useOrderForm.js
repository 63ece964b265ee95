import { lruMemoize } from "@reduxjs/toolkit";
import { MODES } from "@tare/rules";
import useLatestCallback from "use-latest-callback";

import { toTyped } from "../../../helpers/amounts";
import {
  peekBook,
  peekTicker,
  useActiveSubaccount,
  useDraft,
  useRestriction,
} from "../../../hooks";
import {
  BLANK_DRAFT,
  NO_SIZE,
  NO_STOPS,
  takes,
  termsOf,
} from "../helpers/draft";
import { canReview } from "../helpers/estimates";
import {
  affordablePart,
  startingPrice,
  textAfterStep,
} from "../helpers/sizing";
import { previewWithStops } from "../helpers/typedStops";
import { useLeveragePrimer } from "./useLeveragePrimer";
import { useOpeningPrice } from "./useOpeningPrice";
import { useOrderSubmission } from "./useOrderSubmission";
import { usePeekMarket } from "./useRulesMarket";
import { useSizedOrder } from "./useSizedOrder";
import { useTradingAccount } from "./useTradingAccount";

const SIZE_FIELDS = ["quantity", "total", "percent", "risk"];

/** The order form's state. */
export function useOrderForm({ instrument, mode }) {
  const { symbol } = instrument;
  const [typed, changeDraft] = useDraft(`order:${symbol}:${mode}`, BLANK_DRAFT);
  const { subaccountId } = useActiveSubaccount();
  const account = useTradingAccount(instrument, mode, subaccountId);
  const activity = MODES[mode].hasPositions ? "leverage" : "spot";
  const isRestricted = useRestriction(activity) !== null;
  const peekMarket = usePeekMarket(instrument);
  const primer = useLeveragePrimer(mode, account.position);
  const submission = useOrderSubmission({
    onPlaced: () =>
      changeDraft({
        ...NO_SIZE,
        ...NO_STOPS,
        keepsPrice: false,
        reduceOnly: false,
      }),
  });

  const funds = account.fundsFor(typed.side);
  const { position, limits } = funds;
  const desk = { instrument, mode, subaccountId, position, limits };
  const order = useSizedOrder(typed, desk, funds, peekMarket);
  const { draft, terms, stops, request, risk } = order;

  // Several parts ask for it, so it is worked out once for each ticker and book.
  const previewAt = lruMemoize(() =>
    request && account.isLoaded && submission.write.isOnline
      ? previewWithStops(request, stops, peekMarket(), funds)
      : null,
  );
  const peekPreview = () => previewAt(peekTicker(symbol), peekBook(symbol));

  // These keep their identity, so that typing repaints neither the book nor the other controls.
  const edit = useLatestCallback((changes) => {
    const sizedBy =
      SIZE_FIELDS.find((field) => field in changes) ?? draft.sizedBy;
    const keepsPrice =
      draft.keepsPrice || "price" in changes || sizedBy in changes;

    submission.write.clearError();
    changeDraft({
      sizedBy,
      keepsPrice,
      ...changes,
      ...("leverage" in changes && { leverageChosenFor: position?.id }),
    });
  });

  const step = useLatestCallback((field, isUp) => {
    edit({
      [field]: textAfterStep(
        { field, text: draft[field], isUp },
        terms,
        peekMarket(),
      ),
    });
  });

  const pickLevel = useLatestCallback((level) => {
    const price = toTyped(level.price);
    const priced = takes(draft.type, "triggerPrice")
      ? { triggerPrice: price }
      : { type: "limit", price };
    if (draft.quantity !== "" || order.isByRisk) return edit(priced);

    const picked = termsOf({ ...draft, ...priced }, desk);
    return edit({
      ...priced,
      quantity: affordablePart(level.size, picked, peekMarket(), funds),
    });
  });

  function goToReview({ isPrimed }) {
    const preview = peekPreview();
    if (!canReview(preview)) return;

    const { subaccount } = account;
    const shown = { request, preview, risk, instrument, subaccount, funds };

    if (!isPrimed && primer.isDueFor(preview)) primer.open(shown);
    else submission.review(shown);
  }

  function acceptPrimer() {
    primer.accept();
    goToReview({ isPrimed: true });
  }

  // Until the user sets a price or a size, the form starts from the market's each time that it comes into view.
  const refreshPrice = useLatestCallback(() => {
    if (draft.keepsPrice || !peekTicker(symbol)?.last) return;

    const price = startingPrice(peekMarket());
    if (price !== typed.price) changeDraft({ price });
  });
  useOpeningPrice(symbol, refreshPrice, account.isLoaded && subaccountId);

  return {
    ...desk,
    ...order,
    activity,
    isRestricted,
    peekMarket,
    peekPreview,
    account,
    funds,
    submission,
    edit,
    step,
    pickLevel,
    primer,
    acceptPrimer,
    review: useLatestCallback(() => goToReview({ isPrimed: false })),
  };
}
