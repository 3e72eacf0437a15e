import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import Pause from 'lucide-react-native/icons/pause'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from 'components/ui'

const ICONS = {
  all: MonitorSmartphone,
  online: WifiOff,
  paused: Pause,
  search: SearchX
}

export default function NoDevices({ view, network, onShowAll, onShare }) {
  const { t } = useTranslation()
  const cause = view.search.trim() ? 'search' : view.filter
  const action =
    cause === 'all'
      ? { label: t('home.share'), onPress: onShare }
      : { label: t('devices.showAll'), onPress: onShowAll }
  return (
    <EmptyState
      icon={ICONS[cause]}
      title={t(`devices.empty.${cause}.title`)}
      message={t(`devices.empty.${cause}.message`, { ssid: network.ssid })}
    >
      <Button variant="outline" {...action} />
    </EmptyState>
  )
}
