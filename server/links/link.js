/** One agent's connection. A removed point's has `tombstone` and no network. */
export class Link {
  /** Whether the server has taken in its hello. */
  greeted = false
  heardAt = 0

  #socket
  #held = []

  constructor(id, socket) {
    const { networkId, pointId, role, credentialHash, tombstone } = socket.data
    Object.assign(this, {
      id,
      networkId,
      pointId,
      role,
      credentialHash,
      tombstone
    })
    this.address = socket.handshake.address
    this.#socket = socket
  }

  /** Nothing reaches an agent before the answer to its hello. */
  send(event, payload) {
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

  /** The agent connects again by itself, and says a new hello. */
  close() {
    this.greeted = false
    this.#socket.conn.close()
  }
}
