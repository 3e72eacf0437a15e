import { NavigationContext } from '@react-navigation/native'
import { useCallback, useContext, useEffect, useMemo, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import * as live from 'api/live'
import { ensureResource, loadResource, updateResource } from './resources'

/**
 * A resource's data, from the cache at once and then kept fresh: on mount, on
 * coming back to the screen, and after any gap in the live events. With null
 * for `args` it fetches nothing.
 *
 * @returns `{data, error, loading, fetchedAt, reload, update}`
 */
export function useResource(resource, given = {}) {
  const dispatch = useDispatch()
  const navigation = useContext(NavigationContext)
  const text = JSON.stringify(given)
  const args = useMemo(() => JSON.parse(text), [text])
  const key = args && resource.keyOf(args)
  const entry = useSelector((state) => state.resources[key])
  const epoch = useSelector((state) => state.connection.epoch)

  useEffect(() => {
    if (!args) return
    const ensure = () => dispatch(ensureResource(resource, args))
    ensure()
    const timer =
      resource.every &&
      setInterval(
        () => navigation?.isFocused() !== false && ensure(),
        resource.every
      )
    const unsubscribe = navigation?.addListener('focus', ensure)
    return () => {
      clearInterval(timer)
      unsubscribe?.()
    }
  }, [dispatch, navigation, resource, args, epoch])

  return {
    data: entry?.data,
    error: entry?.error ?? null,
    loading: args !== null && entry?.data === undefined && !entry?.error,
    fetchedAt: entry?.fetchedAt,
    reload: useCallback(
      () => dispatch(loadResource(resource, args)),
      [dispatch, resource, args]
    ),
    update: useCallback(
      (change) => dispatch(updateResource(resource, args, change)),
      [dispatch, resource, args]
    )
  }
}

/** Calls the latest `listener` with each such event, while mounted. */
export function useLiveEvent(event, listener) {
  const latest = useRef(listener)
  useEffect(() => {
    latest.current = listener
  })
  useEffect(() => live.on(event, (data) => latest.current(data)), [event])
}
