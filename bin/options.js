// Readers of option values, and the wait for a stop signal, for every command.
import { InvalidArgumentError } from 'commander'

export const numberBetween = (least, most) => (text) => {
  const value = text.trim() === '' ? NaN : Number(text)
  if (value >= least && value <= most) return value
  throw new InvalidArgumentError(`Give a number from ${least} to ${most}.`)
}

export const wholeNumberBetween = (least, most) => (text) => {
  const value = numberBetween(least, most)(text)
  if (Number.isInteger(value)) return value
  throw new InvalidArgumentError('Give a whole number.')
}

/** Resolves at the first request to stop. From this call on, none ends the process. */
export const stopSignal = () =>
  new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
      process.on(signal, resolve)
  })
