import i18next from "i18next";
import isEqual from "lodash/isEqual";

import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";
import { api } from "./api";

/** Keeps mail in the app's language. A failure is made up for when the profile is next read. */
export const keepLanguageShared = () =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== "success" || !isEqual(query.queryKey, queryKeys.me()))
      return;

    const { language } = i18next;
    if (action.data.language !== language)
      api.patch("/me", { language }).catch(() => {});
  });
