// End times are the server's, so they are compared with the server's clock.
let skew = 0

export const noteServerTime = (iso) =>
  void (skew = Date.parse(iso) - Date.now())

export const serverNow = () => Date.now() + skew
