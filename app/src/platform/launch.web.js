export const fixedServer = location.origin

// Read before the navigator rewrites the address.
const query = new URLSearchParams(location.search)

export const launchParam = (name) => query.get(name)

export function onLink(listener) {
  function take() {
    if (!location.hash) return
    const url = location.href
    // The fragment is a secret, so it leaves the address bar and the history.
    history.replaceState(history.state, '', location.pathname + location.search)
    listener(url)
  }
  take()
  addEventListener('hashchange', take)
  return () => removeEventListener('hashchange', take)
}
