import {
  askExtraTime,
  askPauseTime,
  inBedtime
} from 'components/Control/choices'
import { useCommands } from 'store/commands'
import { selfResource } from 'store/devices'
import { useNetwork } from 'store/networks'
import { useUnlapsed } from 'store/useDevices'
import { useResource } from 'store/useResource'
import { describeGroup } from './describe'

/**
 * The network's groups, each with `change` (an unconfirmed `pause` or
 * `resume`), `status` in words, `disabled`, and `toggle()`.
 */
export default function useGroups() {
  const { networkId, network, canAct } = useNetwork()
  const { send, pending } = useCommands()
  const selfId = useResource(selfResource, { networkId }).data?.deviceId
  const groups = useUnlapsed(network?.groups) ?? []

  /** One tap is enough, unless it would cut this phone off or end a bedtime. */
  function askTime({ id, name, paused, deviceIds }) {
    if (!paused)
      return deviceIds.includes(selfId) ? askPauseTime(name, true) : {}
    const { macs } = network.state.groups.find((group) => group.id === id)
    return macs.some((mac) => inBedtime({ mac }, network))
      ? askExtraTime(name)
      : {}
  }

  async function toggle(group) {
    const time = await askTime(group)
    if (time)
      await send(group.paused ? 'resume' : 'pause', {
        groupId: group.id,
        ...time
      })
  }

  return groups.map((group) => {
    const change = pending.findLast(
      ({ kind, payload }) =>
        payload.groupId === group.id && kind !== 'removeGroup'
    )?.kind
    return {
      ...group,
      change,
      status: describeGroup({ ...group, change }, network.timeZone),
      disabled: !canAct || group.deviceIds.length === 0,
      toggle: () => toggle(group)
    }
  })
}
