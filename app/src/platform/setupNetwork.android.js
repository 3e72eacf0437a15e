// Joining from the app would need the location permission, so the user joins in
// Settings. Android then sends requests over mobile data, since the setup
// network has no internet, unless the app is bound to Wi-Fi.
import WifiManager from 'react-native-wifi-reborn'

export const joinsByItself = false
export const localNetworkGate = null

const BIND_MS = 8000
const bind = (toWifi) =>
  WifiManager.forceWifiUsageWithOptions(toWifi, { noInternet: true })

let wanted = false

export function join() {
  wanted = true
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Wi-Fi is off.')), BIND_MS)
    // The request stays open until there is Wi-Fi, which may be after `leave`.
    bind(true)
      .then(() => wanted || bind(false))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

export function leave() {
  wanted = false
  return bind(false)
}
