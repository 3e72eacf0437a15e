import { MINUTE } from '#protocol/limits.js'
import * as api from 'api'
import { defineResource, removeRow, upsertRow } from './resources'

export const insightsResource = defineResource({
  name: 'insights',
  fetch: ({ networkId }) => api.insights.list(networkId),
  cached: true,
  events: { 'insight:new': upsertRow, 'insight:remove': removeRow },
  // A card's words follow names and later checks, with no event.
  every: MINUTE
})
