// Nearly every heartbeat says nothing new. Those are gathered, and stored with
// one write for many points; the rest take a write of their own.
import { isDeepStrictEqual } from 'node:util'
import { runQueue, syncMessage } from '../commands/flow.js'
import { notePresence, steadyHealth } from './presence.js'
import { findPoint } from './records.js'

const BATCH = 500

async function takeIn(tx, link, { revision, health }) {
  const point = await findPoint(tx, link.pointId)
  if (!point) return link.close()
  const current = revision === tx.network.revision
  await notePresence(tx, point, health, current ? { outdated: 0 } : {})
  if (link.role === 'primary') {
    const queue = await runQueue(tx, {}, (each) => each.report(revision))
    if (queue.needsHello) link.close()
  } else if (!current) {
    tx.toAgents('sync', syncMessage(tx), { pointId: link.pointId })
  }
}

export function createHeartbeats(core) {
  /** Each link's last heartbeat or hello. */
  const said = new WeakMap()
  let gathered = new Set()
  let failing = false

  const handleAlone = (link) =>
    core
      .write(link.networkId, (tx) => takeIn(tx, link, said.get(link)))
      .catch((error) => {
        if (error.code !== 'not_found') throw error
        link.close()
      })

  /** Stores that these were heard, and returns the links that need more. */
  async function store(links) {
    const ids = links.map((link) => link.pointId)
    const stored = await core.db
      .updateTable('points')
      .set({ lastSeenAt: core.now() })
      .where('id', 'in', ids)
      .where('online', '=', 1)
      .where('outdated', '=', 0)
      .where('lastSeenAt', '>=', core.now() - core.times.offline)
      .returning((row) => [
        'id',
        row
          .selectFrom('networks')
          .select('revision')
          .whereRef('networks.id', '=', 'points.networkId')
          .as('revision'),
        row
          .selectFrom('commands')
          .select('commands.id')
          .whereRef('commands.networkId', '=', 'points.networkId')
          .where('finishedAt', 'is', null)
          .limit(1)
          .as('unfinished')
      ])
      .execute()
    const settled = new Map(
      stored
        .filter((row) => !row.unfinished)
        .map((row) => [row.id, row.revision])
    )
    return links.filter(
      (link) => settled.get(link.pointId) !== revisionOf(link)
    )
  }

  const revisionOf = (link) => said.get(link).revision

  return {
    greeted: (link, { revision, health }) =>
      said.set(link, { revision, health }),

    async hear(link, heartbeat) {
      const last = said.get(link)
      const quiet =
        core.now() - link.heardAt <= core.times.meshOffline &&
        isDeepStrictEqual(
          steadyHealth(last.health),
          steadyHealth(heartbeat.health)
        )
      said.set(link, heartbeat)
      if (quiet) gathered.add(link)
      else
        await handleAlone(link).catch((error) => {
          said.set(link, last)
          throw error
        })
      return { now: core.now() }
    },

    /** Whether the database refused the last heartbeats. */
    isFailing: () => failing,

    async storeGathered() {
      const links = [...gathered]
      gathered = new Set()
      for (let start = 0; start < links.length; start += BATCH) {
        const unsettled = await store(links.slice(start, start + BATCH)).catch(
          (error) => {
            failing = true
            throw error
          }
        )
        failing = false
        await core.jobs.forEach(unsettled, handleAlone)
      }
    }
  }
}
