export default {
  share: 'Share',
  copy: 'Copy {{label}}',
  copied: 'Copied',
  sharedByCopy: 'Copied. Paste it into a message.',
  code: 'QR code: {{title}}',
  wifi: {
    title: 'Join {{ssid}}',
    text: 'Wi-Fi name: {{ssid}}\nPassword: {{password}}',
    caption: "Point a phone's camera here to join.",
    name: 'Wi-Fi name',
    password: 'Password',
    fullAccess:
      'This password gives access to every device in your home. For visitors, use the guest network.',
    useGuest: 'Open Guest'
  },
  scan: {
    start: 'Scan the code',
    stop: 'Stop scanning',
    denied: 'The camera is off for this app. Type the code instead.',
    failed: 'The camera did not start. Type the code instead.',
    settings: 'Open Settings'
  }
}
