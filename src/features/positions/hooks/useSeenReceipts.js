import { useDraft } from "../../../hooks";

/** `[seen, markSeen]`, both by position id. */
export const useSeenReceipts = () => useDraft("seenReceipts", {});
