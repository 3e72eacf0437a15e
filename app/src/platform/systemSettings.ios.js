import { Linking } from 'react-native'

/** Opens this app's permissions. Null where an app cannot. */
export const openAppSettings = () => Linking.openSettings()

/** iOS has no public link to its Wi-Fi list. */
export const openWifiSettings = null
