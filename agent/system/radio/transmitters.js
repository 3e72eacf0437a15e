import { findRadios, listInterfaces, setCountry } from './hardware.js'
import { KINDS, hardwareLimits, layOut, radioMacs } from './layout.js'
import { Slot } from './slot.js'

/** The machine's real radios, and the networks on them. */
export class Transmitters {
  macs = []
  limits = []
  #config

  constructor({ config, log }) {
    this.#config = config
    this.slots = config.radios.flatMap((name, index) =>
      KINDS.map((kind) => new Slot(kind, index, { config, log }))
    )
  }

  async survey() {
    const { country, radios: names } = this.#config
    const isKnown = await setCountry(country)
    const radios = await findRadios(names)
    this.macs = radioMacs(radios)
    this.limits = hardwareLimits(radios, this.#config)
    if (!isKnown)
      this.limits.push({
        code: 'country_unknown',
        message: `The kernel has no radio rules for the country ${country}.`
      })
    return radios
  }

  /** Runs as much of `wanted` as it can, and resolves to `[{kind, cause}]` for the rest. */
  async run(wanted) {
    const radios = await this.survey()
    const networks = layOut(wanted, radios, this.#config.channels)
    const present = (await listInterfaces()).map(({ name }) => name)
    const networkOf = (slot) =>
      networks.find(
        ({ kind, index }) => kind === slot.kind && index === slot.index
      )
    await this.#stop((slot) => !networkOf(slot), present)

    const failures = []
    const startAll = async ({ index }) => {
      for (const slot of this.slots.filter(networkOf))
        if (slot.index === index)
          await slot
            .start(networkOf(slot), present)
            .catch((cause) => failures.push({ kind: slot.kind, cause }))
    }
    await Promise.all(radios.map(startAll))

    if (networks.length === 0)
      for (const kind of ['setup', 'main'].filter((kind) => wanted[kind]))
        failures.push({ kind, cause: new Error('No radio is working.') })
    return failures
  }

  /** Ends every network, also those that an earlier agent left running. */
  async stopAll() {
    const present = (await listInterfaces()).map(({ name }) => name)
    await this.#stop(() => true, present)
  }

  #stop(test, present) {
    return Promise.all(
      this.slots.filter(test).map((slot) => slot.stop(present))
    )
  }
}
