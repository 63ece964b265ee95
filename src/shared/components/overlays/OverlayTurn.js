import {
  cloneElement,
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { Keyboard } from "react-native";

import { createQueue } from "../../../helpers/createQueue";
import { MOTION_MS } from "../../../theme";
import { FieldHost } from "../basics/FieldHost";

// iOS drops a modal that is presented while its sibling is still up, or in the frame in which that one goes.
const HANDOVER_MS = 50;

const QueueContext = createContext(createQueue());

/** Overlays have windows of their own, which nothing in the app can cover. */
export const OverlaysHiddenContext = createContext(false);

/** True from the start of this overlay's turn to the end of its closing animation. */
function useTurn(visible) {
  const queue = useContext(QueueContext);
  const [hasTurn, setHasTurn] = useState(false);
  const [hasFaded, setHasFaded] = useState(false);
  const isInQueue = visible || hasTurn;

  // One that is reopened just as its closing ends keeps its turn: the queue would not start it twice.
  if (hasFaded) {
    setHasFaded(false);
    setHasTurn(visible);
  }

  useLayoutEffect(() => {
    if (!isInQueue) return undefined;

    let timer;
    const leave = queue.join(() => {
      Keyboard.dismiss();
      timer = setTimeout(() => setHasTurn(true), HANDOVER_MS);
    });

    return () => {
      clearTimeout(timer);
      leave();
    };
  }, [isInQueue, queue]);

  useEffect(() => {
    if (visible || !hasTurn) return undefined;

    const timer = setTimeout(() => setHasFaded(true), MOTION_MS);
    return () => clearTimeout(timer);
  }, [visible, hasTurn]);

  return hasTurn;
}

/** Lives as long as the overlay's own window, which tells it when it shows. */
const OverlayWindow = ({ visible, children }) => {
  const [innerQueue] = useState(createQueue);
  const [host, setHost] = useState({ isOpening: true });

  return (
    <QueueContext value={innerQueue}>
      <FieldHost value={host}>
        {cloneElement(children, { visible, onShow: () => setHost({}) })}
      </FieldHost>
    </QueueContext>
  );
};

/**
 * Mounts a sheet or dialog when its siblings have closed; one nested inside another opens on top of it. While
 * it closes it keeps its last content, so its owner may clear the data at once.
 */
export const OverlayTurn = ({ visible, children }) => {
  const isHidden = useContext(OverlaysHiddenContext);
  const hasTurn = useTurn(visible);
  const lastShown = useRef(children);

  useLayoutEffect(() => {
    if (visible) lastShown.current = children;
  });

  if (!hasTurn || isHidden) return null;

  return (
    <OverlayWindow visible={visible}>
      {visible ? children : lastShown.current}
    </OverlayWindow>
  );
};
