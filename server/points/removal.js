import { setTimeout as sleep } from 'node:timers/promises'
import { emitNetwork } from '../networks/rows.js'
import { sendPeers } from './records.js'

/** Keeps each point's credential hash, so that it gets its reset on return. */
export async function buryPoints({ db }, points) {
  if (points.length === 0) return
  const tombstones = points.map(({ credentialHash, role }) => ({
    credentialHash,
    resetsLast: Number(role === 'primary' && points.length > 1)
  }))
  await db.insertInto('tombstones').values(tombstones).execute()
}

/** Orders a removed point to reset, and resolves to whether it acknowledged. */
export async function resetPoint(core, { id, networkId, online }) {
  const to = { pointId: id }
  const acknowledged =
    online &&
    (await core.links.ask(networkId, to, 'reset', null, core.times.reset).then(
      () => true,
      () => false
    ))
  // If it is there after all, its next hello meets the tombstone.
  if (!acknowledged) core.share('link:greeted', { networkId, pointId: id })
  return acknowledged
}

/** The answer to a removed point's hello. */
export async function answerRemoved(core, { resetsLast }) {
  // After a power cut, its mesh points need it for a moment to fetch theirs.
  if (resetsLast) await sleep(core.times.reset)
  return { reset: true }
}

/** Removes a mesh point from its home. */
export async function removePoint(tx, point) {
  await tx.tell('point:removed', { point })
  await buryPoints(tx, [point])
  await tx.db.deleteFrom('points').where('id', '=', point.id).execute()
  tx.emit('point:remove', { id: point.id, networkId: tx.networkId })
  await emitNetwork(tx)
  await sendPeers(tx)
  tx.after(() => resetPoint(tx.core, point))
}
