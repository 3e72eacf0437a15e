import { createSlice } from '@reduxjs/toolkit'
import { sessionChanged } from './session'

/** This phone's unconfirmed commands, oldest first, without their passwords. */
const slice = createSlice({
  name: 'pending',
  initialState: [],
  reducers: {
    commandStarted: (state, { payload }) => void state.push(payload),
    commandEnded: (state, { payload }) =>
      state.filter(({ requestId }) => requestId !== payload)
  },
  extraReducers: (builder) => builder.addCase(sessionChanged, () => [])
})

export default slice.reducer
export const { commandStarted, commandEnded } = slice.actions
export const selectPending = (state) => state.pending
