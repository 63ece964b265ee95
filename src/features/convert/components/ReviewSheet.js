import { CODE_FIELD } from "../../../services";
import { Sheet } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { TradeCodeStep, useTradeCode } from "../../trade";

const Footer = ({ confirmation, label }) => {
  const { write, visible, confirm, close } = confirmation;
  const code = useTradeCode(write, visible);

  return (
    <>
      <WriteStatus write={write} ownFields={[CODE_FIELD]} />
      <TradeCodeStep code={code} onLeave={close} />
      <WriteButton
        write={write}
        label={label}
        disabled={!code.isReady}
        onPress={() => confirm(code.body)}
      />
    </>
  );
};

/** Asks before a `useConfirmation` that trades. `children` is a function of what it has `shown`. */
export const ReviewSheet = ({ confirmation, title, submitLabel, children }) => (
  <Sheet
    visible={confirmation.visible}
    title={title}
    gap={10}
    footer={<Footer confirmation={confirmation} label={submitLabel} />}
    onClose={confirmation.close}
  >
    {confirmation.visible && children(confirmation.shown)}
  </Sheet>
);

/** What became of a confirmation, once its sheet has closed. */
export const Aftermath = ({ confirmation: { visible, write } }) =>
  !visible && write.status !== undefined && <WriteStatus write={write} />;
