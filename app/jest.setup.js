// gluestack wraps every core component as it loads, this deprecated one too.
jest.mock('@gluestack-ui/themed/build/components/SafeAreaView', () => ({}))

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
jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }))
jest.mock('react-native-wifi-reborn', () => ({}))
jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: () => ({ hasPermission: false })
}))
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
