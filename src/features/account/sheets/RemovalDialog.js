import { Dialog } from "../../../shared/components";
import { WriteStatus } from "../../../shared/status";

/** The question of a `useRemoval`. */
export const RemovalDialog = ({ removal, ...words }) => (
  <Dialog
    destructive
    visible={removal.item !== null}
    busy={removal.write.isSending}
    disabled={!removal.write.canSubmit}
    onConfirm={removal.confirm}
    onClose={removal.cancel}
    {...words}
  >
    <WriteStatus write={removal.write} />
  </Dialog>
);
