import { copyText } from './clipboard'

export async function shareText({ title, text }) {
  // Plain-HTTP pages and most desktop browsers have no share sheet.
  if (!navigator.share) {
    await copyText(text)
    return 'copied'
  }
  try {
    await navigator.share({ title, text })
    return 'shared'
  } catch (error) {
    if (error.name === 'AbortError') return 'dismissed'
    throw error
  }
}

const DOWNLOAD_START_MS = 60_000

export async function shareFile({ name, type, text }) {
  const href = URL.createObjectURL(new Blob([text], { type }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS)
  return 'saved'
}
