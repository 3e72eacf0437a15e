import { Refusal } from '#protocol/errors.js'

const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|EDQUOT|53100)$/

// PostgreSQL's classes 08 and 57 are lost connections and shutdowns; 53300 is
// too many connections, 40P01 a deadlock and 0A000 a plan from before a migration.
const AWAY =
  /^(SQLITE_BUSY.*|08...|57...|53300|40P01|0A000|25P03|ECONNRESET|EPIPE|ETIMEDOUT)$/

// pg gives these no code.
const DROPPED =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/

/** Names a fault of the database that trying again can cure, or returns null. */
export function databaseRefusal(error) {
  if (FULL.test(error.code)) return new Refusal('storage_full')
  const away =
    AWAY.test(error.code) ||
    DROPPED.test(error.message) ||
    ['connect', 'getaddrinfo'].includes((error.errors?.[0] ?? error).syscall)
  return away ? new Refusal('unavailable') : null
}
