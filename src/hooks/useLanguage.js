import { useTranslation } from "react-i18next";

/** Repaints when the language changes. It is for a memoised part that has numbers or dates, but no text. */
export const useLanguage = () => useTranslation().i18n.language;
