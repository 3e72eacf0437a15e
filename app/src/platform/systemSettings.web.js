export const openAppSettings = null
export const openWifiSettings = null
