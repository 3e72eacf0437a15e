import { act, createWorld, renderApp, screen, settle } from 'test-utils'

/** HomeNet with a tablet and a laptop. `prepare` gets the world before the app opens. */
export async function renderHome({
  prepare,
  route = 'NetworkHome',
  ...options
} = {}) {
  const world = createWorld()
  const { fake, home } = world
  world.tablet = fake.addDevice(home, { name: 'Tablet', type: 'tablet' })
  world.laptop = fake.addDevice(home, { name: 'Laptop', type: 'laptop' })
  await prepare?.(world)
  const params = route === 'DeviceDetail' ? { deviceId: world.tablet.id } : {}
  return renderApp(world, { route, params, ...options })
}

/** Moves Jest's fake clock on. */
export async function pass(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
  await settle()
}

export const button = (name) => screen.getByRole('button', { name })

/** A device's row: the button that opens it. */
export const row = (name) =>
  screen
    .getAllByRole('button', { name })
    .find(({ props }) => props.testID === 'device')

/** The names in the list, from the top. */
export const listed = () =>
  screen.queryAllByTestId('deviceName').map(({ props }) => props.children)
