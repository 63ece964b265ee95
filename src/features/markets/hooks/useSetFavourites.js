import { useMutation } from "@tanstack/react-query";

import { queryClient, queryKeys, showToast } from "../../../services";
import { addFavourite, removeFavourite } from "../api";

const queryKey = queryKeys.favourites();

const STARRING = {
  mutationKey: queryKey,
  // One at a time, so that two quick taps on a star reach the server in order.
  scope: { id: "favourites" },

  mutationFn: ({ symbols, isFavourite }) =>
    Promise.all(symbols.map(isFavourite ? addFavourite : removeFavourite)),

  async onMutate({ symbols, isFavourite }) {
    await queryClient.cancelQueries({ queryKey });
    const before = queryClient.getQueryData(queryKey) ?? [];
    const others = before.filter((symbol) => !symbols.includes(symbol));

    queryClient.setQueryData(
      queryKey,
      isFavourite ? [...others, ...symbols] : others,
    );
    return before;
  },

  onError(error, change, before) {
    queryClient.setQueryData(queryKey, before);
    showToast(error.reason);
  },

  onSettled() {
    const isLast = queryClient.isMutating({ mutationKey: queryKey }) === 1;
    if (isLast) queryClient.invalidateQueries({ queryKey });
  },
};

/** Takes `{ symbols, isFavourite }`. Stars change at once, and change back if the server refuses. */
export const useSetFavourites = () => useMutation(STARRING).mutate;
