export const FIGURES = {
  downMbps: 94.2,
  upMbps: 18.6,
  latencyMs: 12,
  jitterMs: 1.4,
  loadedDownMs: 52,
  loadedUpMs: 20,
  householdDownMbps: 0,
  householdUpMbps: 0,
  bytes: 42_000_000
}

/** Sends `runCheck`, and resolves to the check's id once the router has begun. */
export const startCheck = async (home, user) =>
  (await home.command('runCheck', {}, user)).payload.checkId

/** Has the scripted primary end a check, with figures or `{error, message}`. */
export async function finishCheck(home, checkId, { mesh = [], ...given } = {}) {
  const outcome = given.error ? given : { ...FIGURES, ...given }
  const server = 'wifi.example'
  await home.agent.send('checkResult', { checkId, server, outcome, mesh })
  return home.owner.get(`${home.path}/checks/${checkId}`)
}

/** A whole check. Resolves to its row. */
export const runCheck = async (home, outcome) =>
  finishCheck(home, await startCheck(home), outcome)
