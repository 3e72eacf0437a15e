// The service worker. It keeps the app's own files, so that the app starts
// with no connection, and leaves every API call alone.
/* global BUILD */
const PAGE = self.registration.scope
const SLOW = 4000

self.addEventListener('install', (event) => {
  self.skipWaiting()
  event.waitUntil(
    caches
      .open(BUILD.version)
      .then((cache) => cache.addAll([PAGE, ...BUILD.files]))
  )
})

async function takeOver() {
  const old = (await caches.keys()).filter((name) => name !== BUILD.version)
  await Promise.all(old.map((name) => caches.delete(name)))
  await self.clients.claim()
}

self.addEventListener('activate', (event) => event.waitUntil(takeOver()))

const kept = (url) => caches.match(url, { ignoreVary: true })

/** The server's page where there is one, so that an upgrade shows at once. */
async function page(request) {
  const fresh = await fetch(request.url, {
    signal: AbortSignal.timeout(SLOW)
  }).catch(() => null)
  return fresh?.ok ? fresh : ((await kept(PAGE)) ?? fetch(request))
}

self.addEventListener('fetch', (event) => {
  const { request } = event
  if (request.mode === 'navigate') event.respondWith(page(request))
  else if (request.url.startsWith(`${PAGE}assets/`))
    event.respondWith(kept(request).then((copy) => copy ?? fetch(request)))
})
