import { MESH_PROBE_PORT } from '#protocol/checks.js'
import { homeBoundary } from './boundary.js'
import { locateFarEnd } from './locate.js'
import { answerMeshProbes } from './mesh-answer.js'
import { measureMesh } from './mesh-probe.js'

/** How a check reaches the real network. The simulated router has its own. */
export const networkInstruments = ({ wan }) => ({
  locate: (target, signal) => locateFarEnd(target, homeBoundary(wan), signal),

  measureMesh: ({ points, ...options }, signal) =>
    measureMesh(
      {
        ...options,
        points: points.map((point) => ({ ...point, port: MESH_PROBE_PORT }))
      },
      signal
    ),

  answerProbes: (options) =>
    answerMeshProbes({ ...options, port: MESH_PROBE_PORT })
})
