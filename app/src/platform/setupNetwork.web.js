// A page cannot choose the Wi-Fi network: the user joins and leaves by hand.
export const joinsByItself = false

/** Browsers keep an HTTPS page from the local network unless the user allows it. */
export const localNetworkGate =
  location.protocol === 'https:' ? 'browser' : null

export async function join() {}
export async function leave() {}
