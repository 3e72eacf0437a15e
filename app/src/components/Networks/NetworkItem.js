import HouseWifi from 'lucide-react-native/icons/house-wifi'
import { useTranslation } from 'react-i18next'
import { Badge, Row } from 'components/ui'
import { networkStatus } from './status'

export default function NetworkItem({ network, onPress }) {
  const { t } = useTranslation()
  const { label, tone, dot } = networkStatus(network)
  return (
    <Row
      icon={HouseWifi}
      dot={dot}
      title={network.name}
      subtitle={`${t(`common.roles.${network.role}`)} · ${t('networks.points', { count: network.pointCount })}`}
      trailing={<Badge label={label} tone={tone} />}
      onPress={onPress}
    />
  )
}
