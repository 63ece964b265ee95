import { useTranslation } from "react-i18next";

import { openScreen, ROUTES } from "../../../../routes";
import { Row, Shortcut } from "../../../../shared/components";

const MOVES = [
  { route: ROUTES.DEPOSIT, icon: "download", label: "deposit.title" },
  { route: ROUTES.WITHDRAW, icon: "upload", label: "withdraw.title" },
  { route: ROUTES.TRANSFER, icon: "repeat", label: "transfer.title" },
  { route: ROUTES.CONVERT, icon: "refresh-cw", label: "convert:title" },
];

const STAKING = {
  route: ROUTES.STAKING,
  icon: "award",
  label: "staking:title",
};

export const Shortcuts = ({ withStaking, onOpen = openScreen }) => {
  const { t } = useTranslation("wallet");
  const shortcuts = withStaking ? [...MOVES, STAKING] : MOVES;

  return (
    <Row gap={0}>
      {shortcuts.map(({ route, icon, label }) => (
        <Shortcut
          key={route}
          icon={icon}
          label={t(label)}
          onPress={() => onOpen(route)}
        />
      ))}
    </Row>
  );
};
