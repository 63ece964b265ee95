import { useMutation, useMutationState } from "@tanstack/react-query";
import { useState } from "react";

import { changeNotifications } from "../api";
import { updateMe } from "../queries";

const NAME = "notifications";

/** A switch moves at once, and moves back if the server does not take the change. */
export function useNotificationSwitches(saved) {
  const [error, setError] = useState(null);

  const { mutate } = useMutation({
    mutationKey: [NAME],
    // One at a time, so that the last tap is the one that stays.
    scope: { id: NAME },
    mutationFn: ({ topic, channel, isOn }) =>
      changeNotifications({ [topic]: { [channel]: isOn } }),
    onMutate: () => setError(null),
    onSuccess: (me) => updateMe(me),
    onError: (refusal) => setError(refusal),
  });

  const unsaved = useMutationState({
    filters: { mutationKey: [NAME], status: "pending" },
    select: ({ state }) => state.variables,
  });

  function switchOf(topic, channel) {
    const latest = unsaved.findLast(
      (change) => change.topic === topic && change.channel === channel,
    );

    return {
      value: latest?.isOn ?? saved[topic][channel],
      onChange: (isOn) => mutate({ topic, channel, isOn }),
    };
  }

  return { switchOf, error };
}
