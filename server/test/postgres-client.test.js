// What PostgreSQL's kept plans and unawaited statements must not change.
import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'
import { sql } from 'kysely'
import { databaseRefusal } from '../database/errors.js'
import { openDatabase } from '../database/index.js'
import { inserter, prepared } from '../database/prepared.js'
import { createDatabase, query, startPostgres } from './support/postgres.js'

const DUPLICATE = { code: '23505' }

let postgres
before(async () => {
  postgres = await startPostgres()
})
after(() => postgres.stop())

const insert = inserter('settings')
const add = (db, name) => insert(db, { name, value: '' })
const find = prepared((db, name) =>
  db.selectFrom('settings').selectAll().where('name', '=', name)
)

async function open(t) {
  const database = await createDatabase(postgres.url)
  const { db, close } = await openDatabase({ database })
  t.after(close)
  return { db, database, write: (work) => db.transaction().execute(work) }
}

const ENDINGS = {
  'the commit': async () => {},
  'a read': (tx) => find(tx, 'first'),
  'a read that is built afresh': (tx) => sql`select 1`.execute(tx),
  'another write': (tx) => add(tx, 'last')
}

for (const [name, ending] of Object.entries(ENDINGS)) {
  test(`a failed write before ${name} is thrown, and undoes the rest`, async (t) => {
    const { db, write } = await open(t)
    await add(db, 'taken')
    const attempt = (middle) =>
      write(async (tx) => {
        await add(tx, 'first')
        await add(tx, middle)
        await ending(tx)
      })
    await assert.rejects(attempt('taken'), DUPLICATE)
    assert.deepEqual(await find(db, 'first'), [])
    assert.deepEqual(await find(db, 'last'), [])

    await attempt('free')
    assert.equal((await find(db, 'first')).length, 1)
  })
}

test('a failed write outside a transaction is thrown at once, also after one', async (t) => {
  const { db, write } = await open(t)
  await write((tx) => add(tx, 'taken'))
  await assert.rejects(add(db, 'taken'), DUPLICATE)
  const abandoned = write(async (tx) => {
    await add(tx, 'taken')
    throw new Error('on purpose')
  })
  await assert.rejects(abandoned, /on purpose/)
  await assert.rejects(add(db, 'taken'), DUPLICATE)
})

test('a transaction reads what it has written', async (t) => {
  const { write } = await open(t)
  const rows = await write((tx) => add(tx, 'new').then(() => find(tx, 'new')))
  assert.deepEqual(rows, [{ name: 'new', value: '' }])
})

test("a node outlives an upgraded peer's migration, at the cost of one retry", async (t) => {
  const { db, database } = await open(t)
  await add(db, 'kept')
  const onManyConnections = () =>
    Promise.all(Array.from({ length: 8 }, () => find(db, 'kept')))
  await onManyConnections()
  await query(database, 'alter table settings add column later text')

  await assert.rejects(
    find(db, 'kept'),
    (error) => databaseRefusal(error).code === 'unavailable'
  )
  for (const rows of await onManyConnections())
    assert.deepEqual(rows, [{ name: 'kept', value: '', later: null }])
})
