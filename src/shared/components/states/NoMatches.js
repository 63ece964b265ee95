import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

export const NoMatches = ({ search, ...state }) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      drawing="search"
      title={t("search.noMatch", { text: search.trim() })}
      hint={t("search.noMatchHint")}
      {...state}
    />
  );
};
