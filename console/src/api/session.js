import { useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";

import { call, keepToken, onTokenChange } from "./client.js";
import { ME, POLL_MS, queryClient } from "./queries.js";

onTokenChange(() => queryClient.invalidateQueries({ queryKey: ME }));

const readMe = () =>
  call("GET /admin/me").catch((error) => {
    if (error.code === "unauthorized") return null;
    throw error;
  });

/** Its `data` is the operator who is signed in, or null. It is also the console's heartbeat. */
export const useSession = () =>
  useQuery({ queryKey: ME, queryFn: readMe, refetchInterval: POLL_MS });

/** Takes the answer to a sign-in or an enrolment. */
export async function beginSession({ csrfToken, ...me }) {
  keepToken(csrfToken);
  await queryClient.cancelQueries({ queryKey: ME });
  queryClient.setQueryData(ME, me);
}

/** A new page, so that nothing of this operator's stays in memory. */
export async function signOut() {
  await call("DELETE /admin/session").catch((error) => {
    if (error.code !== "unauthorized") throw error;
  });

  keepToken("");
  location.assign("/console/");
}

export const Me = createContext();

export const useMe = () => useContext(Me);

/** Whether the operator may call a route. The server says which, so the console has no table of roles. */
export function useMay() {
  const { may } = useMe();

  return (route) => may.includes(route);
}
