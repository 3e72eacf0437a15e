import jsQR from 'jsqr'
import { PNG } from 'pngjs'
import QRCode from 'qrcode'

/** What a camera would read from the QR code that a page shows. */
export async function readQrCode(page) {
  const picture = await page.getByRole('img', { name: /^QR code/ }).screenshot()
  const { data, width, height } = PNG.sync.read(picture)
  return jsQR(data, width, height, { inversionAttempts: 'dontInvert' })?.data
}

/** Gives a page a camera that looks at a QR code of this text. */
export async function holdUpQrCode(page, text) {
  const { size, data } = QRCode.create(text).modules
  await page.evaluate(
    ({ size, dots }) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 640,
        height: 480
      })
      const pen = canvas.getContext('2d')
      function draw() {
        pen.fillStyle = 'white'
        pen.fillRect(0, 0, 640, 480)
        pen.fillStyle = 'black'
        dots.forEach((dark, index) => {
          if (dark)
            pen.fillRect(
              160 + (index % size) * 8,
              80 + Math.floor(index / size) * 8,
              8,
              8
            )
        })
      }
      setInterval(draw, 200)
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream()
    },
    { size, dots: [...data] }
  )
}
