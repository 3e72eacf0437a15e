/** A router has little memory, and the agent little to keep in it. */
export const NODE_FLAGS = [
  '--max-semi-space-size=1',
  '--max-old-space-size=96',
  '--optimize-for-size',
  '--no-opt',
  '--v8-pool-size=1'
]
