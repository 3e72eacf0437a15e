import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { linkUsed, selectSession } from 'store/session'

/** The `{kind, value, server}` of the link that led to this screen, or null. */
export default function useOpenedLink(kind) {
  const dispatch = useDispatch()
  const { link, server } = useSelector(selectSession)
  const here = kind === 'key' || !link?.server || link.server === server
  const waiting = link?.kind === kind && here ? link : null
  const [taken, setTaken] = useState(waiting)
  useEffect(() => {
    if (!waiting) return
    setTaken(waiting)
    dispatch(linkUsed())
  }, [dispatch, waiting])
  return taken
}
