// A browser has no keychain. Its storage is private to the server's origin.
const entry = (server) => `homewifi:key:${server}`

export const readAccountKey = async (server) =>
  localStorage.getItem(entry(server))

export const saveAccountKey = async (server, key) =>
  localStorage.setItem(entry(server), key)

export const eraseAccountKey = async (server) =>
  localStorage.removeItem(entry(server))
