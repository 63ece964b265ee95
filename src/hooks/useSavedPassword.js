import { useQuery } from "@tanstack/react-query";

import {
  findBiometry,
  forgetPassword,
  savePassword,
  unlockPassword,
} from "../services/device/savedPassword";
import { usePreference } from "./clientState";

/** The one password that this phone keeps behind biometrics. `email` says whose it is. */
export function useSavedPassword() {
  const [email] = usePreference("savedPasswordEmail");

  // Asked again on each return to the app, since the user may have been to Settings.
  const { data: biometry } = useQuery({
    queryKey: ["biometry"],
    queryFn: findBiometry,
    networkMode: "always",
    staleTime: 0,
  });

  return {
    biometry,
    email,
    save: savePassword,
    unlock: unlockPassword,
    forget: forgetPassword,
  };
}
