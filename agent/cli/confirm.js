import { confirmTakeover } from './takeover.js'

export default async function confirm() {
  await confirmTakeover()
  console.log('Kept. The point now starts with this machine.')
}
