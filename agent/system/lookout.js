import { EventEmitter } from 'node:events'
import { isDeepStrictEqual } from 'node:util'
import { createQueue } from './serial.js'

/** A burst of events, as one station's joining makes, leads to one look. */
const SETTLE = 50

/**
 * The base of a part that watches the machine. A subclass gives `read()`, which
 * looks at the machine, and `observe()`, which says at once what it last saw.
 * `change` is emitted when that differs.
 */
export class Lookout extends EventEmitter {
  inTurn = createQueue()
  #announced
  #timer = null
  #stopped = false

  constructor({ config, log }) {
    super()
    this.config = config
    this.log = log
  }

  /** To be called in turn. */
  async look() {
    await this.read()
    const now = this.observe()
    if (isDeepStrictEqual(now, this.#announced)) return
    this.#announced = now
    this.emit('change')
  }

  lookSoon = () => {
    const look = () => {
      this.#timer = null
      return this.look()
    }
    this.#timer ??= setTimeout(() => this.later(look), SETTLE)
  }

  /** Queues a task that nobody waits on. */
  later(task) {
    this.inTurn(() => this.#stopped || task()).catch(this.warn)
  }

  warn = (error) => {
    this.log.warn(error.message)
  }

  /** Resolves once nothing is left running. */
  async stop() {
    this.#stopped = true
    await this.inTurn(() => clearTimeout(this.#timer))
  }
}
