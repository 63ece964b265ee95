import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useDraft, useWrite } from "../../../hooks";
import { readMe, submitIdentity } from "../api";
import { BLANK_IDENTITY, readIdentity } from "../helpers/identityForm";
import { updateMe } from "../queries";

export function useIdentityForm() {
  const navigation = useNavigation();
  const [draft, changeDraft, clearDraft] = useDraft("identity", BLANK_IDENTITY);
  const [hasTried, setHasTried] = useState(false);

  const write = useWrite(submitIdentity, {
    name: "identity",
    isPrivate: true,
    recover: readMe,
    async onSuccess(me) {
      await updateMe(me);
      if (navigation.isFocused()) navigation.goBack();
      setHasTried(false);
      clearDraft();
    },
  });

  const { identity, problems } = readIdentity(draft);
  const isComplete = !Object.values(problems).some(Boolean);

  function change(changes) {
    write.clearError();
    changeDraft(changes);
  }

  function submit() {
    setHasTried(true);
    if (isComplete) write.submit(identity);
  }

  return {
    draft,
    change,
    problems: hasTried ? problems : {},
    needsFixing: hasTried && !isComplete,
    submit,
    write,
  };
}
