import { Clipboard } from 'react-native'

/** A plain-HTTP page has no clipboard API, but may still copy a selection. */
export async function copyText(text) {
  if (navigator.clipboard) return navigator.clipboard.writeText(text)
  if (!Clipboard.setString(text)) throw new Error('The browser would not copy.')
}
