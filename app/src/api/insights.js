import { client, path } from './client'

export const list = (networkId) =>
  client.get(path`/networks/${networkId}/insights`)
export const dismiss = (networkId, id) =>
  client.patch(path`/networks/${networkId}/insights/${id}`, { dismissed: true })
