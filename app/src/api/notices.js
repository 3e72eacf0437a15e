import { client } from './client'

export const missed = () => client.get('/me/notices')
export const markSeen = (until) => client.post('/me/notices/seen', { until })
