import { randomUUID } from 'node:crypto'
import { Refusal } from '#protocol/errors.js'

/**
 * Gives `ask`, which sends a message to one point and resolves to its ack,
 * whichever node holds its link.
 */
export function createQuestions(core, linksHere) {
  const waiting = new Map()

  core.onShared('question', async ({ id, networkId, to, ...question }) => {
    const link = linksHere(networkId, to).findLast(({ greeted }) => greeted)
    if (!link) return
    const { event, payload, timeout } = question
    await link.ask(event, payload, timeout).then(
      (answer) => core.share('answer', { id, answer }),
      (error) => core.log.debug({ err: error, event }, 'a point did not answer')
    )
  })

  core.onShared('answer', ({ id, answer }) => waiting.get(id)?.(answer))

  return (networkId, to, event, payload, timeout = core.times.command) => {
    const id = randomUUID()
    let timer
    return new Promise((resolve, reject) => {
      waiting.set(id, resolve)
      timer = setTimeout(() => reject(new Refusal('timeout')), timeout).unref()
      core.share('question', { id, networkId, to, event, payload, timeout })
    }).finally(() => {
      clearTimeout(timer)
      waiting.delete(id)
    })
  }
}
