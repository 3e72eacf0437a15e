import { readdirSync } from 'node:fs'
import { primaryKey } from './columns.js'

const FOLDER = new URL('./migrations/', import.meta.url)

const knownMigrations = () =>
  readdirSync(FOLDER)
    .filter((file) => /^\d{3}-.+\.js$/.test(file))
    .map((file) => file.slice(0, -'.js'.length))
    .sort()

/** The migrations that a database lacks. Refuses one from a newer release. */
export async function missingMigrations(db) {
  const tables = await db.introspection.getTables()
  const applied = tables.some(({ name }) => name === 'migrations')
    ? await db.selectFrom('migrations').select('name').execute()
    : []
  const known = knownMigrations()
  const newer = applied.find(({ name }) => !known.includes(name))
  if (newer) {
    throw new Error(
      `This database was written by a newer release of Home Wi-Fi (it has migration ${newer.name}). It was left untouched: upgrade Home Wi-Fi to open it.`
    )
  }
  return known.filter((name) => !applied.some((row) => row.name === name))
}

/** Brings a database up to date, wholly or not at all. */
export const migrate = (db, lockSchema) =>
  db.transaction().execute(async (tx) => {
    await lockSchema(tx)
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', primaryKey)
      .execute()
    for (const name of await missingMigrations(tx)) {
      const { up } = await import(new URL(`${name}.js`, FOLDER))
      await up(tx)
      await tx.insertInto('migrations').values({ name }).execute()
    }
  })
