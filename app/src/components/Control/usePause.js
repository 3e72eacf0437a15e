import { useCallback, useEffect, useState } from 'react'
import { useCommands } from 'store/commands'
import { askExtraTime, askPauseTime, inBedtime } from './choices'

const DOUBLE_TAP = 500

/** The key of the one action that undoes a device's present state. */
export function pauseAction({ paused, pauseReason }) {
  if (!paused) return 'pause'
  return pauseReason === 'held' ? 'letIn' : 'resume'
}

/** `toggle(device)` pauses or resumes, asking only where it must; `timed` always asks. */
export function usePause(network, selfId) {
  const { send } = useCommands()
  const timed = useCallback(
    async ({ id, name }) => {
      const time = await askPauseTime(name, id === selfId)
      if (time) await send('pause', { deviceId: id, ...time })
    },
    [send, selfId]
  )
  const toggle = useCallback(
    async (device) => {
      const deviceId = device.id
      if (!device.paused)
        return deviceId === selfId ? timed(device) : send('pause', { deviceId })
      const time = inBedtime(device, network)
        ? await askExtraTime(device.name)
        : {}
      if (time) await send('resume', { deviceId, ...time })
    },
    [send, timed, network, selfId]
  )
  return { toggle, timed }
}

/**
 * The router can answer between the two taps of a double tap, and the second
 * would then undo the first. So a toggle rests for a moment: `[resting, onPress]`.
 */
export function useRestingPress(onPress) {
  const [resting, setResting] = useState(false)
  useEffect(() => {
    if (!resting) return
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP)
    return () => clearTimeout(timer)
  }, [resting])
  return [
    resting,
    () => {
      setResting(true)
      onPress()
    }
  ]
}
