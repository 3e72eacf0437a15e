class Argument {
  constructor(index) {
    this.index = index
  }
}

/**
 * Builds a query once for each database, and then only fills in its values.
 * Building costs more than SQLite takes to run it, so the queries that every
 * request or command makes are written this way.
 *
 * @param build `(db, ...values) => query`, which may only pass its values on
 * @returns `(db, ...values) => rows`
 */
export function prepared(build, count = build.length - 1) {
  const placeholders = Array.from(
    { length: count },
    (_, index) => new Argument(index)
  )
  const byDialect = new WeakMap()

  return async (db, ...values) => {
    const { adapter } = db.getExecutor()
    if (!byDialect.has(adapter))
      byDialect.set(adapter, build(db, ...placeholders).compile())
    const query = byDialect.get(adapter)
    const parameters = query.parameters.map((each) =>
      each instanceof Argument ? values[each.index] : each
    )
    const { rows } = await db.executeQuery({ ...query, parameters })
    return rows
  }
}

/** As `prepared`, for `(db, fields, id)`: built once for each set of field names. */
function preparedWrite(build) {
  const byNames = new Map()
  return (db, fields, id) => {
    const names = Object.keys(fields)
    const key = names.join()
    if (!byNames.has(key)) {
      const named = (values) =>
        Object.fromEntries(names.map((name, index) => [name, values[index]]))
      const query = (on, at, ...values) => build(on, named(values), at)
      byNames.set(key, prepared(query, names.length + 1))
    }
    return byNames.get(key)(db, id, ...Object.values(fields))
  }
}

/** Gives `(db, fields)`, which adds a row to this table. */
export const inserter = (table) =>
  preparedWrite((db, fields) => db.insertInto(table).values(fields))

/** Gives `(db, fields, id)`, which changes a row of this table. */
export const updater = (table) =>
  preparedWrite((db, fields, id) =>
    db.updateTable(table).set(fields).where('id', '=', id)
  )
