// The setup wizard as a user goes through it, on a page that is at step 1.
import { WIFI } from './home.js'
import { button } from './phone.js'

const SETUP_WAIT = { timeout: 125_000 }

export const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true })
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true })

export async function typeCode(page, setupCode) {
  await field(page, 'Setup code').fill(setupCode)
  await button(page, 'Continue').click()
}

/** Steps 2 and 3. */
export async function joinAndPlace(page, room) {
  await heading(page, 'Connect to the point').waitFor()
  await button(page, 'Continue').click()
  await field(page, 'Room').fill(room)
  await button(page, 'Continue').click()
}

export async function nameWifi(page, { ssid, password } = WIFI) {
  await field(page, 'Wi-Fi name').fill(ssid)
  await field(page, 'Password').fill(password)
  await button(page, 'Create network').click()
}

export const cameOnline = (page, name) =>
  heading(page, `${name} is online`).waitFor(SETUP_WAIT)

/** All six steps for a first point. It ends on the network's home. */
export async function runWizard(page, { setupCode }, wifi = WIFI) {
  await typeCode(page, setupCode)
  await joinAndPlace(page, 'Living room')
  await nameWifi(page, wifi)
  await cameOnline(page, wifi.ssid)
  await button(page, 'Done').click()
}
