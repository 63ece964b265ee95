import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useMe } from "../../../hooks";
import { ROUTES } from "../../../routes";
import { queryClient, queryKeys, showToast } from "../../../services";
import { finishOnboarding } from "../api";
import { useHasDeposited, useHasTraded } from "../queries";

const IDENTITY_STATUS = {
  none: "todo",
  pending: "pending",
  rejected: "rejected",
  approved: "done",
};

const statusOf = ({ data: isDone }) => (isDone ? "done" : "todo");

/** A new user's first three steps, or null once they are done or dismissed. */
export function useChecklist() {
  const { data: me } = useMe();
  const enabled = me?.onboardingDone === false;

  const deposited = useHasDeposited({ enabled });
  const traded = useHasTraded({ enabled });

  const { mutate: finish, isPending: isFinishing } = useMutation({
    mutationFn: finishOnboarding,
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me(), user),
  });

  const steps = [
    {
      name: "identity",
      route: ROUTES.IDENTITY,
      status: IDENTITY_STATUS[me?.kycStatus],
    },
    { name: "deposit", route: ROUTES.DEPOSIT, status: statusOf(deposited) },
    { name: "trade", route: ROUTES.CONVERT, status: statusOf(traded) },
  ];
  const doneCount = steps.filter(({ status }) => status === "done").length;
  const isComplete = doneCount === steps.length;

  useEffect(() => {
    if (enabled && isComplete) finish();
  }, [enabled, isComplete, finish]);

  if (!enabled || isComplete || isFinishing) return null;

  const dismiss = () =>
    finish(undefined, { onError: (error) => showToast(error.reason) });
  return { steps, doneCount, dismiss };
}
