import { createSlice } from '@reduxjs/toolkit'

const slice = createSlice({
  name: 'session',
  initialState: {
    restored: false,
    server: null,
    token: null,
    userId: null,
    /** The server ended the last session. */
    expired: false,
    /** `{kind, value, server}` of a link that was opened and not yet used. */
    link: null
  },
  reducers: {
    /** Another server, user or none. Every other slice starts afresh. */
    sessionChanged: (state, { payload }) => ({
      restored: true,
      server: payload.server,
      token: payload.token ?? null,
      userId: payload.userId ?? null,
      expired: payload.expired ?? false,
      link: state.link
    }),
    linkOpened: (state, { payload }) => void (state.link = payload),
    linkUsed: (state) => void (state.link = null)
  }
})

export default slice.reducer
export const { sessionChanged, linkOpened, linkUsed } = slice.actions
export const selectSession = (state) => state.session
export const selectServer = (state) => state.session.server
