import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { showError } from 'components/ui'
import { linkUsed, selectSession } from 'store/session'
import { adoptServer } from 'store/signInFlow'
import { navigate } from './ref'

const SCREENS = { key: 'AccountKey', invite: 'AcceptInvite', setup: 'Setup' }

/**
 * Leads an opened link to its server and then to its screen, which takes it
 * with `useOpenedLink`. An invite or a setup code waits for sign-in.
 */
export default function LinkHandler() {
  const dispatch = useDispatch()
  const { link, server, token } = useSelector(selectSession)

  useEffect(() => {
    if (!link) return
    if (link.kind !== 'key' && link.server && link.server !== server) {
      dispatch(adoptServer(link.server))
        .catch((error) => void showError(error))
        .then((adopted) => adopted || dispatch(linkUsed()))
    } else if (token || link.kind === 'key') navigate(SCREENS[link.kind])
  }, [dispatch, link, server, token])

  return null
}
