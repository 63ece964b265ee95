import { SECOND_MS } from "@tare/rules";

export const PACE_CHECK_MS = 15 * SECOND_MS;
const LEAST_BYTES_PER_CHECK = 64 * 1024;

/**
 * Ends a request whose caller has all but stopped sending its body, or reading its answer. Gives the function that
 * stops watching.
 */
export function cutOffWhenStalled(request, response) {
  const { socket } = request;
  let movedBytes = socket.bytesRead + socket.bytesWritten;

  const timer = setInterval(() => {
    const neededBytes = movedBytes + LEAST_BYTES_PER_CHECK;
    const awaitsCaller = !request.complete || response.writableNeedDrain;

    movedBytes = socket.bytesRead + socket.bytesWritten;
    if (awaitsCaller && movedBytes < neededBytes) socket.destroy();
  }, PACE_CHECK_MS);

  return () => clearInterval(timer);
}
