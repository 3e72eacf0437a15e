import { readFile } from 'node:fs/promises'
import { uptime } from 'node:os'
import { run } from './run.js'

/** The kernel's flag for a clock that nothing keeps right. */
const UNSYNCHRONIZED = 0x40
const STEP_MS = 2000

export function isSynchronized(adjtimex) {
  const status = /^\s*status:\s*(\d+)/m.exec(adjtimex)
  return status !== null && (status[1] & UNSYNCHRONIZED) === 0
}

export async function openClock({ log }) {
  const bootId = await readFile('/proc/sys/kernel/random/boot_id', 'utf8')
  const sinceBoot = () => Math.round(uptime() * 1000)
  /** When the machine booted, by its clock as it stood when last known right. */
  let bootedAt = null

  return {
    async refresh() {
      const status = await run('busybox', ['adjtimex']).catch((error) => {
        log.warn(`cannot tell whether the clock is right: ${error.message}`)
        return ''
      })
      bootedAt = isSynchronized(status) ? Date.now() - sinceBoot() : null
    },

    read() {
      const [up, time] = [sinceBoot(), Date.now()]
      const right =
        bootedAt !== null && Math.abs(time - up - bootedAt) < STEP_MS
      return { bootId: bootId.trim(), uptime: up, time: right ? time : null }
    }
  }
}
