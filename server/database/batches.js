/** Few enough rows that every length of statement stays prepared. */
export const BATCH_ROWS = 50

/** Runs the query that `queryOf` makes for each batch of a list, however long. */
export async function inBatches(list, queryOf) {
  for (let start = 0; start < list.length; start += BATCH_ROWS)
    await queryOf(list.slice(start, start + BATCH_ROWS)).execute()
}
