// Building a query, or planning it on PostgreSQL, costs more than running it.
// So the queries that every request, report or command makes are built once.

const statements = new Map()
let queries = 0

/** `{number, unread}` for the text of a prepared query, and else undefined. */
export const statementOf = (text) => statements.get(text)

class Argument {
  constructor(index) {
    this.index = index
  }
}

/**
 * Builds a query once for each database, and then only fills in its values.
 *
 * @param build `(db, ...values) => query`, which may only pass its values on
 * @param options `unread` says that nobody needs the answer. In a transaction
 *   its failure may then be thrown by a later statement, or by the commit.
 * @returns `(db, ...values) => rows`
 */
export function prepared(build, { count = build.length - 1, unread } = {}) {
  const placeholders = Array.from(
    { length: count },
    (_, index) => new Argument(index)
  )
  const byDialect = new WeakMap()
  const number = ++queries

  return async (db, ...values) => {
    const { adapter } = db.getExecutor()
    if (!byDialect.has(adapter)) {
      const built = build(db, ...placeholders).compile()
      // The number keeps its text apart from a like query that is built afresh.
      const sql = `/* ${number} */ ${built.sql}`
      byDialect.set(adapter, { ...built, sql })
      statements.set(sql, { number, unread })
    }
    const query = byDialect.get(adapter)
    const parameters = query.parameters.map((each) =>
      each instanceof Argument ? values[each.index] : each
    )
    const { rows } = await db.executeQuery({ ...query, parameters })
    return rows
  }
}

/**
 * As `prepared`, for an unread `(db, rows, id)`. It is built once for each set
 * of field names and number of rows.
 */
export function preparedWrite(build) {
  const byShape = new Map()
  return (db, rows, id) => {
    const names = Object.keys(rows[0])
    const values = rows.flatMap((row) => names.map((name) => row[name]))
    const shape = `${rows.length} ${names}`
    if (!byShape.has(shape)) {
      const query = (on, at, ...places) => {
        const nextRow = () =>
          Object.fromEntries(names.map((name) => [name, places.shift()]))
        const length = places.length / names.length
        return build(on, Array.from({ length }, nextRow), at)
      }
      const count = values.length + 1
      byShape.set(shape, prepared(query, { count, unread: true }))
    }
    return byShape.get(shape)(db, id, ...values)
  }
}

/** Gives `(db, fields)`, which adds a row to this table. */
export function inserter(table) {
  const insert = preparedWrite((db, rows) => db.insertInto(table).values(rows))
  return (db, fields) => insert(db, [fields])
}

/** Gives `(db, fields, id)`, which changes a row of this table. */
export function updater(table) {
  const update = preparedWrite((db, [fields], id) =>
    db.updateTable(table).set(fields).where('id', '=', id)
  )
  return (db, fields, id) => update(db, [fields], id)
}
