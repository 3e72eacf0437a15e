import { EventEmitter } from 'node:events'
import { tryNetwork } from './trial.js'

class Radios extends EventEmitter {
  #context
  #tried = new Map()

  constructor({ config, log }) {
    super()
    this.#context = { runDir: config.runDir, log }
  }

  async start() {}

  async apply({ wifi, guest }) {
    const networks = { main: wifi, guest: guest?.enabled && guest }
    for (const [kind, network] of Object.entries(networks)) {
      if (!network || this.#tried.get(kind) === JSON.stringify(network))
        continue
      await tryNetwork({ kind, ...network }, this.#context)
      this.#tried.set(kind, JSON.stringify(network))
    }
  }

  observe() {
    return { stations: [], backhaul: null, problems: [], macs: [] }
  }

  async stop() {}
}

export const createRadios = (options) => new Radios(options)
