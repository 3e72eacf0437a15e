import { createSlice } from '@reduxjs/toolkit'
import { sessionChanged } from './session'

export const TRACE_SECONDS = 60

// Apart from the device rows, so that a tick redraws figures and nothing else.
const slice = createSlice({
  name: 'rates',
  initialState: {},
  reducers: {
    ratesArrived(state, { payload: { networkId, rxBps, txBps, devices } }) {
      const trace = [...(state[networkId]?.trace ?? []), { rxBps, txBps }]
      state[networkId] = Object.freeze({
        rxBps,
        txBps,
        trace: trace.slice(-TRACE_SECONDS),
        byDevice: Object.fromEntries(devices.map((rate) => [rate.id, rate]))
      })
    },
    /** The ticks stopped. An old figure must not pass for a live one. */
    ratesLapsed: (state, { payload: networkId }) => void delete state[networkId]
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => ({}))
})

export default slice.reducer
export const { ratesArrived, ratesLapsed } = slice.actions

/** `{rxBps, txBps, trace, byDevice}`, or undefined while there are no live rates. */
export const selectRates = (state, networkId) => state.rates[networkId]

/** One device's `rxBps` or `txBps`, or undefined while there are no live rates. */
export function selectRate(state, { networkId, id }, direction) {
  const rates = state.rates[networkId]
  return rates && (rates.byDevice[id]?.[direction] ?? 0)
}
