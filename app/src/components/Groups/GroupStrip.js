import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Moon from 'lucide-react-native/icons/moon'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { pauseAction, useRestingPress } from 'components/Control/usePause'
import { Icon, Spinner, Text, Touchable } from 'components/ui'
import { RADII, makeStyles } from 'theme'
import useGroups from './useGroups'

const useStyles = makeStyles((colors) => ({
  strip: { flexDirection: 'row', gap: 8 },
  chips: { flexGrow: 1, gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.lg,
    backgroundColor: colors.card
  },
  group: { flexGrow: 1, minWidth: 128 },
  paused: {
    borderColor: colors.warningTint,
    backgroundColor: colors.warningTint
  },
  words: { maxWidth: 156 },
  fill: { flex: 1 }
}))

function GroupChip({ group }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'control' })
  const styles = useStyles()
  const { name, status, paused, change, disabled } = group
  const [resting, press] = useRestingPress(group.toggle)
  const tone = paused && !change ? 'warning' : 'neutral'
  return (
    <Touchable
      aria-label={`${t('named', { action: t(pauseAction(group)), name })}, ${status}`}
      disabled={disabled || resting || change !== undefined}
      dim={disabled}
      style={[styles.chip, styles.group, tone === 'warning' && styles.paused]}
      onPress={press}
    >
      {change ? (
        <Spinner size={16} aria-hidden />
      ) : (
        <Icon as={paused ? Play : Pause} tone={tone} size={16} solid />
      )}
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text
          variant="caption"
          tone={tone === 'warning' ? tone : 'muted'}
          numberOfLines={1}
        >
          {status}
        </Text>
      </View>
    </Touchable>
  )
}

/** One line above the device list: a tap on a group pauses or resumes it. */
export default function GroupStrip({ networkId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'groups' })
  const styles = useStyles()
  const navigation = useNavigation()
  const groups = useGroups()
  const alone = groups.length === 0
  return (
    <View style={styles.strip}>
      {!alone && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {groups.map((group) => (
            <GroupChip key={group.id} group={group} />
          ))}
        </ScrollView>
      )}
      <Touchable
        aria-label={t('title')}
        style={[styles.chip, alone && styles.fill]}
        onPress={() => navigation.navigate('Groups', { networkId })}
      >
        <Icon as={Moon} tone="neutral" size={18} />
        {alone && (
          <Text variant="label" style={styles.fill}>
            {t('title')}
          </Text>
        )}
        <Icon as={ChevronRight} size={18} />
      </Touchable>
    </View>
  )
}
