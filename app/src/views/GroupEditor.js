import UsersRound from 'lucide-react-native/icons/users-round'
import { useTranslation } from 'react-i18next'
import GroupForm from 'components/Groups/GroupForm'
import { EmptyState, Loaded } from 'components/ui'
import Screen from 'layouts/Screen'
import { useNetwork } from 'store/networks'
import { useDevices } from 'store/useDevices'

export default function GroupEditor({ route: { params } }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'groups' })
  const networkQuery = useNetwork()
  const devicesQuery = useDevices()
  const { network } = networkQuery
  const group = network?.groups.find(({ id }) => id === params.groupId)
  return (
    <Screen title={group?.name ?? t(params.groupId ? 'title' : 'add')}>
      <Loaded query={network ? devicesQuery : networkQuery}>
        {(devices) =>
          params.groupId && !group ? (
            <EmptyState icon={UsersRound} title={t('editor.missing')} />
          ) : (
            <GroupForm
              group={group}
              network={network}
              devices={devices}
              selfId={devicesQuery.selfId}
            />
          )
        }
      </Loaded>
    </Screen>
  )
}
