import { isFinished } from '#protocol/commands.js'
import { SECOND } from '#protocol/limits.js'
import * as api from 'api'
import { noteFailure } from 'api/client'
import * as live from 'api/live'

const POLL = 3 * SECOND

/**
 * Posts a command and follows it to its end, by whichever comes first: its
 * event, the reply to the post, or asking again. Returns a function that stops.
 *
 * @param onFinished `(row, heard)`; `heard` is false if its events were missed
 * @param onError `(error)`: the post failed, and nothing shows that it arrived
 */
export function followCommand(
  { networkId, ...command },
  { onFinished, onError }
) {
  let known = null
  let stopped = false

  function see(row, heard) {
    if (stopped) return
    known = row
    if (!isFinished(row)) return
    stop()
    onFinished(row, heard)
  }

  // A look that fails shows as the offline banner, and the next one follows.
  const look = () =>
    known &&
    api.commands
      .get(networkId, known.id)
      .then((row) => see(row, false), noteFailure)

  const timer = setInterval(look, POLL)
  const unwatch = live.watch(networkId)
  const unlisten = live.onAny((event, row) => {
    if (event === 'live:synced') look()
    if (event !== 'command:update') return
    if (row.requestId === command.requestId || row.id === known?.id)
      see(row, true)
  })

  function stop() {
    if (stopped) return
    stopped = true
    clearInterval(timer)
    unlisten()
    unwatch()
  }

  api.commands.send(networkId, command).then(
    (row) => see(row, false),
    (error) => stopped || known || onError(error)
  )
  return stop
}
