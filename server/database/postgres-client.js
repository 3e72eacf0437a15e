// A connection that spares PostgreSQL its planning, and a write its round trips.
import pg from 'pg'
import { statementOf } from './prepared.js'

const STALE_PLAN = '0A000'

/** Part of each kept plan's name, so that all of them can be given up at once. */
let generation = 0

export class PipelinedClient extends pg.Client {
  /** While a transaction is open, the answers that nobody has waited for yet. */
  #ahead = null

  constructor(options) {
    super({ ...options, pipeline: true })
  }

  /** Resolves to `{result}` or `{error}`. */
  #send(text, values, statement) {
    // What is sent in one tick leaves in one packet.
    const { stream } = this.connection
    stream.cork()
    process.nextTick(() => stream.uncork())
    const name = statement && `${statement.number} ${generation}`
    return super.query({ name, text, values }).then(
      (result) => ({ result }),
      (error) => {
        // An upgraded node has added a column, which a kept plan refuses for good.
        if (error.code === STALE_PLAN) generation++
        return { error }
      }
    )
  }

  /**
   * Does not wait for `begin`, or for an unread statement after it. If one of
   * those fails, PostgreSQL refuses all that follows, and the next statement
   * that is waited for throws that first failure.
   */
  async query(text, values) {
    const statement = statementOf(text)
    const sent = this.#send(text, values, statement)
    if (text === 'begin') this.#ahead = []
    if (text === 'begin' || (this.#ahead && statement?.unread)) {
      this.#ahead.push(sent)
      return { rows: [] }
    }
    const earlier = text === 'rollback' ? [] : (this.#ahead?.splice(0) ?? [])
    if (text === 'commit' || text === 'rollback') this.#ahead = null
    const answers = await Promise.all([...earlier, sent])
    const failed = answers.find(({ error }) => error)
    if (failed) throw failed.error
    return answers.at(-1).result
  }
}
