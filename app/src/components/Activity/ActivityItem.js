import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge, Icon, Text } from 'components/ui'
import { describeCommand } from 'format/commands'
import { formatClock } from 'format/time'
import { GUTTER } from 'theme'

const WAITING = { icon: Clock, tone: 'neutral' }
const LOOKS = {
  applied: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  words: { flex: 1, gap: 2 }
})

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

  return (
    <View style={styles.row}>
      <Icon as={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong">
          {describeCommand('asked', command, { network, devices })}
        </Text>
        <Text
          variant="small"
          tone="muted"
        >{`${who()} · ${formatClock(createdAt)}`}</Text>
        {status === 'failed' && (
          <Text variant="small" tone="danger">
            {message}
          </Text>
        )}
      </View>
      <Badge label={t(`statuses.${status}`)} tone={tone} />
    </View>
  )
}
