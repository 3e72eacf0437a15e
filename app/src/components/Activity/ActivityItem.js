import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Badge, Row } from 'components/ui'
import { describeCommand } from 'format/commands'
import { formatClock } from 'format/time'

const WAITING = { icon: Clock, tone: 'neutral' }
const LOOKS = {
  applied: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' }
}

export default function ActivityItem({ command, network, devices, userId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'control.activity' })
  const { status, createdBy, createdByName, createdAt, message } = command
  const { icon, tone } = LOOKS[status] ?? WAITING

  function who() {
    if (createdBy === userId) return t('you')
    if (createdByName) return createdByName
    if (!createdBy) return t('nobody')
    return t(createdBy === network?.ownerId ? 'owner' : 'someone')
  }

  const byline = `${who()} · ${formatClock(createdAt)}`
  return (
    <Row
      icon={icon}
      tone={tone}
      title={describeCommand('asked', command, { network, devices })}
      subtitle={status === 'failed' ? `${message}\n${byline}` : byline}
      trailing={<Badge label={t(`statuses.${status}`)} tone={tone} />}
    />
  )
}
