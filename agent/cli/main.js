// The `homewifi-agent` command. Each command loads its own code, so that `run`,
// which lasts for months, holds only what it needs.
import { Command } from 'commander'
import { CONFIG_FILE } from '../config.js'

const program = new Command('homewifi-agent').description(
  'Makes this machine a Home Wi-Fi point.'
)

function command(name, description, load) {
  return program
    .command(name)
    .description(description)
    .option('--config <file>', 'the config file', CONFIG_FILE)
    .action(async (options) => (await load()).default(options))
}

command('run', 'run the point, as the service does', () => import('./run.js'))

program.parseAsync().catch((error) => {
  console.error(error.message)
  process.exit(1)
})
