import Moon from 'lucide-react-native/icons/moon'
import UsersRound from 'lucide-react-native/icons/users-round'
import { useTranslation } from 'react-i18next'
import PauseButton from 'components/Control/PauseButton'
import { Badge, Row } from 'components/ui'
import { describeSchedule } from './describe'

export default function GroupItem({ group, onPress }) {
  const { t } = useTranslation()
  const { name, status, paused, change, schedules, disabled, toggle } = group
  const tone = paused && !change ? 'warning' : 'neutral'
  return (
    <Row
      icon={schedules.length > 0 ? Moon : UsersRound}
      tone={tone}
      title={name}
      badge={<Badge label={status} tone={tone} />}
      subtitle={
        schedules.map(describeSchedule).join('\n') || t('groups.noBedtime')
      }
      action={
        <PauseButton
          device={group}
          busy={change !== undefined}
          disabled={disabled}
          onPress={toggle}
        />
      }
      onPress={onPress}
    />
  )
}
