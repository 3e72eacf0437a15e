import { t } from 'i18next'
import { nanoid } from 'nanoid'
import { useCallback, useMemo } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { publicPayload } from '#protocol/commands.js'
import { errorMessage } from '#protocol/errors.js'
import { MINUTE, TIMES } from '#protocol/limits.js'
import { hideBanner, showBanner } from 'components/ui/overlays'
import { describeCommand } from 'format/commands'
import { feel } from 'platform/haptics'
import { resynced, selectOutage } from './connection'
import { devicesResource } from './devices'
import { followCommand } from './followCommand'
import { networkResource, useNetworkId } from './networks'
import { commandEnded, commandStarted, selectPending } from './pending'
import { loadResource } from './resources'

// How long a command with no known outcome is still listened for.
const PATIENCE = 10 * MINUTE

/** By what it asks, each command that is unconfirmed or whose outcome is unknown. */
const open = new Map()

export function abandonCommands() {
  for (const { close } of [...open.values()]) close()
}

const failure = (code, message, command) => ({
  ok: false,
  error: { code, message },
  command
})

const outcomeOf = (row) =>
  row.status === 'applied'
    ? { ok: true, command: row }
    : failure(row.error, row.message ?? errorMessage(row.error), row)

/** What our own timer can say: with no link to the server, the router is not to blame. */
const overdue = (outage) =>
  outage
    ? failure(outage, t(`commands.unconfirmed.${outage}`))
    : failure('timeout', errorMessage('timeout'))

/** Calls `settle` at the first outcome, and again if a guess is corrected later. */
const run = (key, command, outlast, settle) => (dispatch, getState) => {
  const { networkId, requestId } = command
  let timer

  function close() {
    clearTimeout(timer)
    stop()
    open.delete(key)
  }

  function guess(outcome) {
    clearTimeout(timer)
    timer = setTimeout(close, PATIENCE)
    entry.guessed = true
    settle(outcome)
  }

  const stop = followCommand(command, {
    async onFinished(row, heard) {
      clearTimeout(timer)
      if (!heard && row.status === 'applied') {
        dispatch(resynced())
        const rows = [networkResource, devicesResource]
        await Promise.all(
          rows.map((each) => dispatch(loadResource(each, { networkId })))
        )
      }
      close()
      settle(outcomeOf(row))
    },
    onError({ code, message, status }) {
      if (status) {
        close()
        return settle(failure(code, message))
      }
      // With no reply it may have arrived all the same, so a retry repeats its id.
      entry.unanswered = requestId
      guess(failure(code, message))
    }
  })

  timer = setTimeout(() => {
    const outage = selectOutage(getState())
    if (!outage || !outlast) guess(overdue(outage))
  }, TIMES.command)

  const entry = { close }
  open.set(key, entry)
  return entry
}

/**
 * Sends a command, and resolves `{ok, command, error}` once the router has
 * confirmed it or it has failed. It never rejects. A failure shows a banner
 * with Retry, wherever the user is by then.
 *
 * @param options.quiet true, or a list of error codes, for no banner
 * @param options.outlast keep waiting while the phone is cut off, as by a new
 *   Wi-Fi password, and read the outcome on reconnect
 */
export const sendCommand =
  (networkId, kind, payload = {}, options = {}) =>
  (dispatch, getState) => {
    const key = JSON.stringify([networkId, kind, payload])
    const earlier = open.get(key)
    if (earlier && !earlier.guessed) return earlier.outcome
    earlier?.close()

    const shown = { networkId, kind, payload: publicPayload(payload) }
    const bannerId = JSON.stringify([
      networkId,
      payload.deviceId ?? payload.groupId ?? kind
    ])
    const title = describeCommand('failed', shown, {
      network: networkResource.select(getState(), { networkId }),
      devices: devicesResource.select(getState(), { networkId })
    })

    function report(outcome) {
      const { quiet = [] } = options
      feel(outcome.ok ? 'success' : 'failure')
      if (outcome.ok) hideBanner(bannerId)
      else if (quiet !== true && !quiet.includes(outcome.error.code)) {
        const retry = () =>
          dispatch(
            sendCommand(networkId, kind, payload, { outlast: options.outlast })
          )
        const action = { label: t('common.retry'), onPress: retry }
        showBanner({
          id: bannerId,
          tone: 'danger',
          title,
          message: outcome.error.message,
          action
        })
      }
      return outcome
    }

    if (!getState().connection.phoneOnline)
      return Promise.resolve(
        report(failure('phone_offline', t('errors.phone_offline')))
      )

    const requestId = earlier?.unanswered ?? nanoid()
    feel('tap')
    hideBanner(bannerId)
    dispatch(commandStarted({ ...shown, requestId }))
    let entry
    const outcome = new Promise((resolve) => {
      let first = true
      entry = dispatch(
        run(
          key,
          { networkId, kind, payload, requestId },
          options.outlast,
          (result) => {
            dispatch(commandEnded(requestId))
            // A late failure only repeats what the guess has already said.
            if (first || result.ok) resolve(report(result))
            first = false
          }
        )
      )
    })
    entry.outcome = outcome
    return outcome
  }

/**
 * For this screen's network: `send(kind, payload, options)`, as `sendCommand`,
 * and `pending`, this phone's unconfirmed commands as `{kind, payload}`.
 */
export function useCommands() {
  const networkId = useNetworkId()
  const dispatch = useDispatch()
  const all = useSelector(selectPending)
  return {
    send: useCallback(
      (...command) => dispatch(sendCommand(networkId, ...command)),
      [dispatch, networkId]
    ),
    pending: useMemo(
      () => all.filter((each) => each.networkId === networkId),
      [all, networkId]
    )
  }
}
