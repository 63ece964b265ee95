import { lruMemoize } from "@reduxjs/toolkit";
import useLatestCallback from "use-latest-callback";

import { toTyped } from "../../../helpers/amounts";
import { peekBook, peekTicker, useDraft } from "../../../hooks";
import { BLANK_DRAFT, takes, termsOf } from "../helpers/draft";
import { canReview } from "../helpers/estimates";
import {
  affordablePart,
  startingPrice,
  textAfterStep,
} from "../helpers/sizing";
import { previewWithStops } from "../helpers/typedStops";
import { useOpeningPrice } from "./useOpeningPrice";
import { useSizedOrder } from "./useSizedOrder";

const SIZE_FIELDS = ["quantity", "total", "percent", "risk"];

/** The order form's state: what is typed, on top of a `useOrderBasis`. */
export function useOrderForm(basis) {
  const { instrument, mode, subaccountId } = basis;
  const { account, peekMarket, primer, submission } = basis;
  const { symbol } = instrument;
  const [typed, changeDraft] = useDraft(basis.draftName, BLANK_DRAFT);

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
    ...basis,
    ...desk,
    ...order,
    peekPreview,
    funds,
    edit,
    step,
    pickLevel,
    acceptPrimer,
    review: useLatestCallback(() => goToReview({ isPrimed: false })),
  };
}
