import { useCallback, useState } from "react";

/**
 * Which sheet is open, and for which position. The sheet outlives the position, so that it can say what became
 * of one that has left `positions`.
 */
export function usePositionSheets(positions = []) {
  const [opened, setOpened] = useState(null);

  const open = useCallback(
    (kind, position, firstRole) =>
      setOpened({ kind, position, firstRole, visible: true }),
    [],
  );
  if (!opened) return { open, sheet: null };

  // A slow request may succeed when the user has gone on to another sheet, which must stay open.
  const isSame = ({ kind, position }) =>
    kind === opened.kind && position.id === opened.position.id;
  const onClose = () =>
    setOpened((current) =>
      isSame(current) ? { ...current, visible: false } : current,
    );

  const live = positions.find(({ id }) => id === opened.position.id);

  return {
    open,
    sheet: {
      ...opened,
      position: live ?? opened.position,
      hasEnded: !live,
      onClose,
    },
  };
}
