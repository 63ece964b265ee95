import { separatorsOf } from "@tare/rules";
import i18next from "i18next";
import isEqual from "lodash/isEqual";

import { allLanguages, phoneLanguage } from "../../locales";
import {
  decimalMarkChanged,
  selectIsSignedIn,
  store,
  watch,
} from "../../store";
import { queryClient } from "../query/queryClient";
import { queryKeys } from "../query/queryKeys";
import { stopAll } from "../stopAll";
import { api } from "./api";

/** Puts the app, and the amounts in its drafts, in the chosen language or else the phone's. */
export function applyLanguage() {
  const chosen = store.getState().preferences.language;
  const language = allLanguages().includes(chosen) ? chosen : phoneLanguage();
  if (language === i18next.language) return;

  const { point } = separatorsOf();
  i18next.changeLanguage(language);
  if (separatorsOf().point !== point) store.dispatch(decimalMarkChanged());
}

/** A failure is made up for when the profile is next read. */
const tellServer = () =>
  api.patch("/me", { language: i18next.language }).catch(() => {});

/** Keeps the app in the chosen language, and mail in the app's. */
export const followLanguage = () =>
  stopAll(
    watch(
      (state) => state.preferences.language,
      () => {
        applyLanguage();
        if (selectIsSignedIn(store.getState())) tellServer();
      },
    ),
    queryClient.getQueryCache().subscribe(({ query, action }) => {
      const isProfile =
        action?.type === "success" && isEqual(query.queryKey, queryKeys.me());

      if (isProfile && action.data.language !== i18next.language) tellServer();
    }),
  );
