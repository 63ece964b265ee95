// SQLSTATEs of a database that is out of disk, memory or connections, is read-only, has failing storage, or gave up
// on a statement or a lock.
const REFUSAL_CODE = /^(53|58|25006|57014|55P03|40P01)/;

// SQLSTATEs of lost connections, shutdowns and ended sessions, then Node's network errors.
const LOST_CODE =
  /^(08|57P|25P0[34]|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
// pg gives its own connection errors no code.
const LOST_MESSAGE =
  /^Connection terminated|^Query read timeout|^timeout exceeded when trying to connect|is not queryable$/;

export const isRefusingWork = (error) => REFUSAL_CODE.test(error.code);

/** Whether the database failed and not the statement, so that trying again can help. */
export const isOutage = (error) =>
  isRefusingWork(error) ||
  LOST_CODE.test(error.code) ||
  LOST_MESSAGE.test(error.message);
