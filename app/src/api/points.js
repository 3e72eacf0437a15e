import { client, path } from './client'

export const create = (networkId) =>
  client.post(path`/networks/${networkId}/points`)
export const update = (networkId, id, changes) =>
  client.patch(path`/networks/${networkId}/points/${id}`, changes)
export const cancel = (networkId, id) =>
  client.delete(path`/networks/${networkId}/points/${id}`)
