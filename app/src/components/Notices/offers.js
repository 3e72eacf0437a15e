// What a parent can do about a new device, straight from its notice.
import { t } from 'i18next'
import * as api from 'api'
import { choose, showBanner, showError } from 'components/ui/overlays'
import { navigate } from 'navigation/ref'
import { sendCommand } from 'store/commands'
import { selfResource } from 'store/devices'

const MOST_GROUPS = 4

const showDevice = ({ networkId, deviceId }) =>
  navigate('DeviceDetail', { networkId, deviceId })

async function send(dispatch, notice, kind, payload) {
  const { networkId, deviceName } = notice
  const { ok } = await dispatch(sendCommand(networkId, kind, payload))
  const message = t(`notices.done.${kind}`, {
    device: deviceName,
    group: payload.name
  })
  if (ok) showBanner({ tone: 'success', message, brief: true })
}

async function pause(dispatch, notice) {
  const { networkId, deviceId } = notice
  // This phone can be paused only for a set time, which its own screen asks for.
  const self = await selfResource.fetch({ networkId })
  if (self.deviceId === deviceId) showDevice(notice)
  else await send(dispatch, notice, 'pause', { deviceId })
}

/** A group is read again at the last moment, since the command replaces it whole. */
async function addToGroup(dispatch, notice, groupId) {
  const { groups } = await api.networks.get(notice.networkId)
  const group = groups.find(({ id }) => id === groupId)
  if (!group) return showDevice(notice)
  const { id, name, schedules } = group
  const deviceIds = [...group.deviceIds, notice.deviceId]
  await send(dispatch, notice, 'setGroup', { id, name, deviceIds, schedules })
}

async function review(dispatch, notice) {
  const { networkId, deviceId, deviceName, held, resembles } = notice
  const { groups } = await api.networks.get(networkId)
  const holdsOriginal = (group) => group.deviceIds.includes(resembles?.id)
  const offers = [
    held
      ? [
          t('notices.letIn'),
          () => send(dispatch, notice, 'resume', { deviceId })
        ]
      : [t('notices.pause'), () => pause(dispatch, notice)],
    ...groups
      .sort((a, b) => holdsOriginal(b) - holdsOriginal(a))
      .slice(0, MOST_GROUPS)
      .map(({ id, name }) => [
        t('notices.addTo', { group: name }),
        () => addToGroup(dispatch, notice, id)
      ]),
    [t('notices.showDevice'), () => showDevice(notice)]
  ]
  const chosen = await choose({
    title: deviceName,
    options: offers.map(([label], value) => ({ value, label }))
  })
  await offers[chosen]?.[1]()
}

/** The banner action of a notice that needs an answer. */
export function offerFor(dispatch, notice) {
  const escaped = notice.resembles?.paused && !notice.held
  const onPress = () =>
    (escaped ? pause : review)(dispatch, notice).catch((error) =>
      showError(error, onPress)
    )
  return { label: t(escaped ? 'notices.pause' : 'notices.review'), onPress }
}
