import { client, path } from './client'

export const send = (networkId, command) =>
  client.post(path`/networks/${networkId}/commands`, command)
export const list = (networkId) =>
  client.get(path`/networks/${networkId}/commands`)
export const get = (networkId, id) =>
  client.get(path`/networks/${networkId}/commands/${id}`)
