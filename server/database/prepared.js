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
export function prepared(build) {
  const placeholders = Array.from(
    { length: build.length - 1 },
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
