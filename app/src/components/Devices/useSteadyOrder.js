import { useEffect, useMemo, useRef, useState } from 'react'
import { useStore } from 'react-redux'
import { SECOND } from '#protocol/limits.js'
import { selectRates } from 'store/rates'
import { arrange, holdOrder } from './arrange'

const STILL = 2 * SECOND
const RESORT = 3 * SECOND

/** Whether a finger or pointer is on the list, or has just left it. */
function useHeld() {
  const [held, setHeld] = useState(false)
  const touch = useRef({ down: false, timer: null })
  useEffect(() => () => clearTimeout(touch.current.timer), [])
  const handlers = useMemo(() => {
    const { current } = touch
    const stir = (down = current.down) => {
      current.down = down
      setHeld(true)
      clearTimeout(current.timer)
      if (!down) current.timer = setTimeout(() => setHeld(false), STILL)
    }
    return {
      onTouchStart: () => stir(true),
      onTouchEnd: () => stir(false),
      onTouchCancel: () => stir(false),
      // A phone's scroll view takes over the touch, and never reports its end.
      onScroll: () => stir(false),
      onPointerMove: () => stir()
    }
  }, [])
  return [held, handlers]
}

/** The live rates every few seconds, for as long as they decide the order. */
function useSampledRates(networkId, wanted) {
  const store = useStore()
  const [round, setRound] = useState(0)
  useEffect(() => {
    if (!wanted) return
    const timer = setInterval(() => setRound((last) => last + 1), RESORT)
    return () => clearInterval(timer)
  }, [wanted])
  return useMemo(
    () => ({
      round,
      rates: wanted
        ? selectRates(store.getState(), networkId)?.byDevice
        : undefined
    }),
    [store, networkId, wanted, round]
  ).rates
}

/**
 * The devices in the order of `view`, which is `{filter, search, sort}`. While
 * the user's finger is on the list, no row moves or leaves unless the view
 * changes. `handlers` go on the list.
 */
export default function useSteadyOrder(devices, network, view) {
  const [held, handlers] = useHeld()
  const rates = useSampledRates(network.id, view.sort === 'activity')
  const wanted = useMemo(
    () => arrange(devices, network, view, rates),
    [devices, network, view, rates]
  )

  const shown = useRef({ view: null, ids: [] })
  const ids = useMemo(
    () =>
      held && shown.current.view === view
        ? holdOrder(shown.current.ids, wanted)
        : wanted,
    [held, view, wanted]
  )
  useEffect(() => {
    shown.current = { view, ids }
  }, [view, ids])

  const rows = useMemo(() => {
    const byId = new Map(devices.map((device) => [device.id, device]))
    return ids.map((id) => byId.get(id)).filter(Boolean)
  }, [devices, ids])
  return { rows, handlers }
}
