// The text of the QR code that joins a phone to a Wi-Fi network.

// Quotes are never added: readers keep them as part of the password.
const escapeField = (text) => text.replace(/[\\;,:"]/g, '\\$&')

/** `WPA` covers WPA2 and WPA3, which the points offer together. */
export const joinCode = ({ ssid, password }) =>
  `WIFI:T:WPA;S:${escapeField(ssid)};P:${escapeField(password)};;`
