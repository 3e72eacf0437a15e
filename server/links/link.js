/**
 * One agent's connection, with `{networkId, pointId, role, address}`. A removed
 * point's has a `tombstone` in place of the first three.
 */
export class Link {
  /** Whether the server has taken in its hello. */
  greeted = false
  heardAt = 0
  revoked = false

  #socket
  #held = []

  constructor(socket, address) {
    Object.assign(this, socket.data, { id: socket.id, address })
    this.#socket = socket
  }

  /** Nothing reaches an agent before the answer to its hello. */
  send(event, payload) {
    if (this.revoked) return
    if (this.#held) this.#held = [...this.#held.slice(-15), [event, payload]]
    else this.#socket.emit(event, payload)
  }

  release() {
    const held = this.#held ?? []
    this.#held = null
    for (const [event, payload] of held) this.send(event, payload)
  }

  ask(event, payload, timeout) {
    const parts = payload == null ? [] : [payload]
    return this.#socket.timeout(timeout).emitWithAck(event, ...parts)
  }

  /** A removed point hears only its reset. If it stays, a new hello orders that. */
  revoke(grace) {
    this.revoked = true
    setTimeout(() => this.close(), grace).unref()
  }

  /** The agent connects again by itself, and says a new hello. */
  close() {
    this.greeted = false
    this.#socket.conn.close()
  }
}
