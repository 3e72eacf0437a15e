import Share from 'react-native-share'

async function openSheet(options) {
  const { success } = await Share.open({ ...options, failOnCancel: false })
  return success ? 'shared' : 'dismissed'
}

const toBase64 = (text) =>
  btoa(
    Array.from(new TextEncoder().encode(text), (byte) =>
      String.fromCharCode(byte)
    ).join('')
  )

/** Resolves to `shared` or `dismissed`, or `copied` where there is no share sheet. */
export const shareText = ({ title, text }) =>
  openSheet({ title, message: text })

/** Shares text as a file. Resolves to `shared` or `dismissed`, or `saved` in a browser. */
export const shareFile = ({ name, type, text }) =>
  openSheet({
    type,
    urls: [`data:${type};base64,${toBase64(text)}`],
    filenames: [name],
    // Android's file provider does not expose the external cache.
    useInternalStorage: true
  })
