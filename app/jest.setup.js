// Stand-ins for the native modules, which only a phone has.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
)
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
)
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock')
)
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true }))
}))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('react-native-wifi-reborn', () => ({
  connectToProtectedSSIDOnce: jest.fn(async () => {}),
  disconnectFromSSID: jest.fn(async () => {}),
  forceWifiUsageWithOptions: jest.fn(async () => {})
}))
// `camera.allowed` is the user's answer, and `camera.see(text)` shows it a code.
jest.mock('react-native-vision-camera', () => {
  const { useCallback, useState } = require('react')
  const camera = { allowed: true }
  return {
    camera,
    Camera: () => null,
    useCameraDevice: () => ({ position: 'back' }),
    useObjectOutput({ onObjectsScanned }) {
      camera.see = (value) => onObjectsScanned([{ type: 'qr', value }])
    },
    useCameraPermission() {
      const [hasPermission, setGranted] = useState(false)
      const requestPermission = useCallback(async () => {
        setGranted(camera.allowed)
        return camera.allowed
      }, [])
      return { hasPermission, requestPermission }
    }
  }
})
jest.mock('react-native-keychain', () => {
  const items = new Map()
  return {
    items,
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      items.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => items.delete(service)
  }
})
