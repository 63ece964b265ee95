import { endSession } from "../../../services";

/** Returns the function that signs out. It keeps the saved password, and works offline too. */
export const useSignOut = () => endSession;
