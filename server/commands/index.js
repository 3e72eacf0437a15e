import * as z from 'zod/mini'
import { commandRequest } from '#protocol/commands.js'
import { Refusal } from '#protocol/errors.js'
import { AGENT_MESSAGES } from '#protocol/link.js'
import { maySend } from '#protocol/roles.js'
import * as rows from '#protocol/rows.js'
import { runQueue, submitCommand } from './flow.js'
import {
  deleteCommandsBefore,
  findCommandRow,
  networksWithOverdueCommands,
  recentCommandRows
} from './records.js'

export default function commands(core) {
  const { db, jobs, times } = core

  async function run(networkId, act) {
    await core.write(networkId, (tx) => runQueue(tx, {}, act))
  }

  core.links.on(
    'reply',
    { schema: AGENT_MESSAGES.reply, role: 'primary' },
    (link, reply) => run(link.networkId, (queue) => queue.reply(reply))
  )

  core.onShared('commands:waiting', (networkId) => {
    const links = core.links.here(networkId, { role: 'primary' })
    return links.some((link) => link.greeted) && run(networkId)
  })

  jobs.every('command deadlines', times.sweep, async () => {
    const overdue = await networksWithOverdueCommands(db, core.now())
    await jobs.forEach(overdue, ({ networkId }) => run(networkId))
  })

  jobs.once('old commands', times.tidy, async () => {
    const networks = await db.selectFrom('networks').select('id').execute()
    await jobs.forEach(networks, ({ id }) =>
      deleteCommandsBefore(db, id, core.now() - times.commandsKept)
    )
  })

  core.route({
    method: 'POST',
    url: '/networks/:id/commands',
    access: 'member',
    limit: 'commands',
    summary: 'Send a command to the router',
    body: commandRequest,
    response: rows.commandRow,
    handler({ params, body, role, user }) {
      if (!maySend(role, body.kind)) throw new Refusal('owner_only')
      return core.write(params.id, (tx) => submitCommand(tx, body, user))
    }
  })

  core.route({
    method: 'GET',
    url: '/networks/:id/commands',
    access: 'member',
    summary: 'Recent commands, newest first',
    response: z.array(rows.commandRow),
    handler: ({ params }) => recentCommandRows(db, params.id)
  })

  core.route({
    method: 'GET',
    url: '/networks/:id/commands/:commandId',
    access: 'member',
    summary: 'One command',
    response: rows.commandRow,
    async handler({ params }) {
      const row = await findCommandRow(db, params.id, 'id', params.commandId)
      if (!row) throw new Refusal('not_found')
      return row
    }
  })
}
