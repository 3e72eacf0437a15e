#!/usr/bin/env node
import { readFileSync, readdirSync } from 'node:fs'
import { Command } from 'commander'

const here = (path) => new URL(path, import.meta.url)
const { version, description } = JSON.parse(
  readFileSync(here('../package.json'), 'utf8')
)

const program = new Command('homewifi')
  .description(description)
  .version(version)
  .enablePositionalOptions()
  .showHelpAfterError('Add --help to see what this command takes.')

for (const file of readdirSync(here('commands/')).sort()) {
  const { default: register } = await import(here(`commands/${file}`))
  register(program)
}

try {
  await program.parseAsync()
} catch (error) {
  console.error(`homewifi: ${error.message}`)
  process.exit(1)
}
