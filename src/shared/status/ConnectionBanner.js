import { useTranslation } from "react-i18next";

import { useArePricesStale, useIsOnline } from "../../hooks";
import { Header, Notice, Text, useSpoken } from "../components";

// Each other reason of `useTradingBlock` lasts, and has a banner or a notice of its own.
const PASSING_BLOCKS = ["silent", "noBook"];

export const ConnectionBanner = () => {
  const { t } = useTranslation("status");
  const isOnline = useIsOnline();
  const isStale = useArePricesStale();

  if (isOnline && !isStale) return null;
  return (
    <Notice banner tone="warning" message={t(isStale ? "stale" : "offline")} />
  );
};

/** A `Header` for a screen whose figures need the connection. */
export const HeaderWithBanner = (header) => (
  <>
    <Header {...header} />
    <ConnectionBanner />
  </>
);

/** Says beside a button what it is waiting for. */
export const AwaitedPrices = ({ block }) => {
  const { t } = useTranslation("status");
  const message = PASSING_BLOCKS.includes(block) && t(`blocks.${block}`);
  useSpoken(message);

  return (
    message && (
      <Text variant="caption" color="warningText" align="center">
        {message}
      </Text>
    )
  );
};
