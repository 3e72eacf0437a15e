/** Wide enough for a label at arm's length, and small enough to read quickly. */
export const READ_WIDTH = 480
const REST_MS = 200

/** Reads one RGBA frame after another, until the returned function is called. */
export function watchForCodes(takePixels, onScan) {
  let watching = true
  let timer
  async function readFrame() {
    try {
      const { default: jsQR } = await import('jsqr')
      const { data, width, height } = await takePixels()
      const code = jsQR(data, width, height)
      if (watching && code?.data) onScan(code.data)
    } catch (error) {
      if (watching) console.warn('A camera frame was skipped.', error)
    }
    if (watching) timer = setTimeout(readFrame, REST_MS)
  }
  readFrame()
  return () => {
    watching = false
    clearTimeout(timer)
  }
}
