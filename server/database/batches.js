/** Few enough rows that every length of statement stays prepared. */
export const BATCH_ROWS = 50

/** Waits for `write` of each batch of a list in turn, however long the list. */
export async function inBatches(list, write) {
  for (let start = 0; start < list.length; start += BATCH_ROWS)
    await write(list.slice(start, start + BATCH_ROWS))
}
