// What backup and restore both do with database files.
import { open } from 'node:fs/promises'

/** The setting that tells when a backup was taken. */
export const TAKEN_AT = 'backupTakenAt'

/** A time for a file's name: `20270106T061500Z`. */
export const stampOf = (time) =>
  new Date(time).toISOString().replace(/[-:]|\.\d+/g, '')

/** Runs `work` on an SQLite connection, and closes it. */
export function using(sqlite, work) {
  try {
    return work(sqlite)
  } finally {
    sqlite.close()
  }
}

export function checkIntegrity(sqlite) {
  const verdict = sqlite.pragma('integrity_check(1)', { simple: true })
  if (verdict !== 'ok') throw new Error(`the database is damaged (${verdict})`)
}

/** Waits until a file or folder is on the disk itself. */
export async function flush(path) {
  const file = await open(path)
  await file.sync().finally(() => file.close())
}
