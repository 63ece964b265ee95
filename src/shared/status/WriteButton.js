import { Button } from "../components";

/** The button that submits a `useWrite`. It waits while the write is under way or the phone is offline. */
export const WriteButton = ({ write, disabled, ...button }) => (
  <Button
    busy={write.isSending}
    disabled={disabled || !write.canSubmit}
    {...button}
  />
);
