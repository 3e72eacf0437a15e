import { Linking } from 'react-native'

export const openAppSettings = () => Linking.openSettings()

export const openWifiSettings = () =>
  Linking.sendIntent('android.settings.WIFI_SETTINGS')
