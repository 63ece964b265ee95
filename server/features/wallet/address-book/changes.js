import { logSecurityEvent } from "../../../users/index.js";

/** Logs a change to where money may go, and tells its owner. */
export async function reportChange(
  context,
  tx,
  { caller, address },
  kind,
  params = {},
) {
  await logSecurityEvent(context, tx, { ...caller, address }, kind, params);
  await context.notices.send(
    {
      userId: caller.userId,
      kind,
      topic: "security",
      screen: "AddressBook",
      params,
    },
    tx,
  );
}
