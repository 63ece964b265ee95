import { useTranslation } from "react-i18next";

import { Section } from "../../../../shared/components";
import { useMovements } from "../../queries";
import { MovementRow } from "./MovementRow";

const SHOWN = 3;

export const RecentMovements = ({ kind, asset }) => {
  const { t } = useTranslation("wallet");
  const { data: movements = [] } = useMovements(kind, { asset });

  if (movements.length === 0) return null;

  return (
    <Section title={t(`history.${kind}.recent`)} gap={0}>
      {movements.slice(0, SHOWN).map((movement) => (
        <MovementRow key={movement.id} kind={kind} movement={movement} />
      ))}
    </Section>
  );
};
