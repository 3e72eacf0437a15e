import { useEffect, useRef } from 'react'
import {
  Camera,
  useCameraDevice,
  useCameraPermission
} from 'react-native-vision-camera'
import { useCodeReader } from './useCodeReader'

export const canScan = true

function Viewfinder({ device, onScan, onUnavailable, style }) {
  const camera = useRef(null)
  const readerProps = useCodeReader(camera, onScan)
  const onError = (error) => {
    console.warn('The camera failed.', error)
    onUnavailable('failed')
  }
  return (
    <Camera
      ref={camera}
      device={device}
      isActive
      onError={onError}
      style={style}
      {...readerProps}
    />
  )
}

/**
 * Asks for the camera, shows it, and calls `onScan(text)` while it sees a QR
 * code. `onUnavailable` gets `denied` or `failed`. Both must keep their identity.
 */
export function CodeScanner(props) {
  const { onUnavailable } = props
  const { hasPermission, requestPermission } = useCameraPermission()
  const device = useCameraDevice('back')

  useEffect(() => {
    if (hasPermission) return
    requestPermission().then(
      (granted) => granted || onUnavailable('denied'),
      () => onUnavailable('failed')
    )
  }, [hasPermission, requestPermission, onUnavailable])

  return hasPermission && device ? (
    <Viewfinder device={device} {...props} />
  ) : null
}
