import { useEffect, useState } from 'react'
import { ErrorState } from './Loaded'
import { t } from 'i18next'

/**
 * A component whose code is fetched when first needed, or by `preload()`.
 * React's own `lazy` would hold each screen back for 300 ms, and cannot retry.
 */
export default function lazyView(load, Fallback = () => null) {
  let View = null
  const preload = () => load().then((module) => void (View = module.default))

  function LazyView(props) {
    const [state, setState] = useState({ error: null })
    const waiting = View === null && state.error === null
    useEffect(() => {
      if (!waiting) return
      preload().then(
        () => setState({ error: null }),
        (error) => {
          console.warn(error)
          setState({ error: { message: t('errors.unreachable') } })
        }
      )
    }, [waiting])

    if (View) return <View {...props} />
    if (waiting) return <Fallback {...props} />
    return (
      <ErrorState
        error={state.error}
        onRetry={() => setState({ error: null })}
      />
    )
  }

  return Object.assign(LazyView, { preload })
}
