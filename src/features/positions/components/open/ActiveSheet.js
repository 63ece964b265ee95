import { useState } from "react";

import { useInstrument, useSheet } from "../../../../hooks";
import { CloseSheet } from "./CloseSheet";
import { FundingSheet } from "./Funding";
import { MarginSheet } from "./MarginSheet";
import { StopSheet } from "./StopSheet";

const SHEETS = {
  close: CloseSheet,
  margin: MarginSheet,
  stops: StopSheet,
  funding: FundingSheet,
};

/** It is opened with `{ kind, position }`. */
export const positionSheetName = (subaccountId) => `position:${subaccountId}`;

/** The sheet outlives its position, so that it can say what became of one that has left `positions`. */
export const ActiveSheet = ({ subaccountId, positions }) => {
  const sheet = useSheet(positionSheetName(subaccountId));

  // It is still drawn while it slides away.
  const [{ kind, position }, setSubject] = useState(sheet.values);
  const { values } = sheet;
  if (values.kind && (values.kind !== kind || values.position !== position))
    setSubject(values);

  const { data: instrument } = useInstrument(position?.symbol);
  if (!instrument) return null;

  const Chosen = SHEETS[kind];
  const live = positions?.find(({ id }) => id === position.id);

  return (
    <Chosen
      key={position.id}
      {...sheet}
      values={{ ...values, kind }}
      instrument={instrument}
      position={live ?? position}
      hasEnded={Boolean(positions) && !live}
    />
  );
};
