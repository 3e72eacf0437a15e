import { useCallback } from 'react'
import { useObjectOutput } from 'react-native-vision-camera'

const types = ['qr']

/** The props that make a Camera read QR codes. iOS reads them by itself. */
export function useCodeReader(camera, onScan) {
  const onObjectsScanned = useCallback(
    (codes) => {
      const text = codes.find((code) => code.value)?.value
      if (text) onScan(text)
    },
    [onScan]
  )
  return { outputs: [useObjectOutput({ types, onObjectsScanned })] }
}
