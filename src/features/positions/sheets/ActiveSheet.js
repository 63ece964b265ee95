import { useInstrument } from "../../../hooks";
import { CloseSheet } from "./CloseSheet";
import { MarginSheet } from "./MarginSheet";
import { StopSheet } from "./StopSheet";

const SHEETS = { close: CloseSheet, margin: MarginSheet, stops: StopSheet };

export const ActiveSheet = ({ kind, ...sheet }) => {
  const { data: instrument } = useInstrument(sheet.position.symbol);
  const Chosen = SHEETS[kind];

  return (
    instrument && (
      <Chosen key={sheet.position.id} instrument={instrument} {...sheet} />
    )
  );
};
