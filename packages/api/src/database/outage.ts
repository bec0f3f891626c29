/** Connection faults, a lack of resources, shutdowns and timeouts, deadlocks, and a replica's conflicts. */
const PASSING_SQL_STATE = /^(08...|53...|57...|40001|40P01)$/;
const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** `pg` gives these no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether a query failed for a reason that has nothing to do with it, so that it may work in a moment. */
export function isOutage(cause: unknown): boolean {
  if (!(cause instanceof Error)) return false;
  const { code = '' } = cause as { code?: string };
  return PASSING_SQL_STATE.test(code) || NETWORK_CODE.test(code) || DRIVER_MESSAGE.test(cause.message);
}
