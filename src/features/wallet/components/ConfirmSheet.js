import { useState } from "react";

import { useMe } from "../../../hooks";
import { CODE_FIELD } from "../../../services";
import { Sheet } from "../../../shared/components";
import { WriteButton, WriteStatus } from "../../../shared/status";
import { TwoFactorField } from "../../auth";

/** The last step of a `useConfirmation`: the button that sends it, under a 2FA code if it `needsCode`. */
export const SendStep = ({
  confirmation: { write, confirm },
  needsCode,
  autoFocus = false,
  submitLabel,
}) => {
  const [code, setCode] = useState("");
  const asksCode = useMe().data?.twoFactorEnabled && needsCode;

  const send = (twoFactorCode) => confirm(asksCode ? { twoFactorCode } : {});

  function changeCode(text) {
    write.clearError();
    setCode(text);
  }

  return (
    <>
      {asksCode && (
        <TwoFactorField
          autoFocus={autoFocus}
          value={code}
          error={write.errorOf(CODE_FIELD)}
          onChangeText={changeCode}
          onComplete={send}
        />
      )}
      <WriteStatus write={write} ownFields={asksCode ? [CODE_FIELD] : []} />
      <WriteButton
        write={write}
        label={submitLabel}
        disabled={asksCode && !code}
        onPress={() => send(code)}
      />
    </>
  );
};

/** Asks before a change, which `children` describe. */
export const ConfirmSheet = ({ title, children, ...step }) => (
  <Sheet
    visible={step.confirmation.visible}
    title={title}
    gap={12}
    onClose={step.confirmation.close}
  >
    {children}
    <SendStep {...step} />
  </Sheet>
);
