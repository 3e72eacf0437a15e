import { createWorld, press, renderApp, screen } from 'test-utils'

test('a network shows its name, role, status and point count, and opens', async () => {
  const world = createWorld()
  world.fake.addPoint(world.home, { room: 'Attic' })
  await renderApp(world)
  expect(await screen.findByText('Owner · 2 points')).toBeOnTheScreen()
  expect(screen.getByText('Online')).toBeOnTheScreen()
  await press(/HomeNet/)
  await press('Guest', 'tab')
  expect(screen.getByRole('tab', { name: 'Guest' })).toBeSelected()
})
