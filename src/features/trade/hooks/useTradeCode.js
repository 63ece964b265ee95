import { normalizeCode, twoFactorCodeProblem } from "@tare/rules";
import { useState } from "react";

import { useIsRooted } from "../../../hooks";
import { CODE_FIELD } from "../../../services";

/**
 * The 2FA code that a rooted phone sends with a trade. `body` joins the request, and `isReady` allows it.
 * The code is forgotten when its sheet closes.
 */
export function useTradeCode(write, isSheetOpen) {
  const isNeeded = useIsRooted();
  const [text, setText] = useState("");
  if (!isSheetOpen && text !== "") setText("");

  const code = normalizeCode(text);

  function onChangeText(typed) {
    setText(typed);
    write.clearError();
  }

  return {
    isNeeded,
    isReady: !isNeeded || twoFactorCodeProblem(code) === null,
    body: isNeeded ? { [CODE_FIELD]: code } : {},
    field: {
      value: text,
      onChangeText,
      error: write.errorOf(CODE_FIELD),
    },
  };
}
