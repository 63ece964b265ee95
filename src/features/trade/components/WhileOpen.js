import { memo, useState } from "react";

const staysClosed = (before, next) => !before.visible && !next.visible;

/** Mounts a sheet when it first opens, and does not repaint it while it is closed. */
export const WhileOpen = memo(({ visible, children }) => {
  const [hasOpened, setHasOpened] = useState(visible);
  if (visible && !hasOpened) setHasOpened(true);

  return hasOpened && children;
}, staysClosed);
