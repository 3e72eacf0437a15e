import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RADII, TONES, makeStyles } from 'theme'
import Button from './Button'
import Icon from './Icon'
import IconButton from './IconButton'
import Text from './Text'

const ICONS = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: 12,
    paddingRight: 4,
    borderRadius: RADII.lg
  },
  words: { flex: 1, paddingLeft: 10, paddingRight: 4, paddingVertical: 10 },
  action: { maxWidth: '36%' },
  ...Object.fromEntries(
    TONES.map((tone) => [tone, { backgroundColor: colors[`${tone}Tint`] }])
  )
}))

/** The one shape for alerts. `action` is `{label, onPress}`. */
export default function Banner({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  onDismiss,
  style
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      accessibilityLiveRegion="polite"
      style={[styles.banner, styles[tone], style]}
    >
      <Icon as={icon ?? ICONS[tone] ?? Info} tone={tone} />
      <View style={styles.words}>
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? <Text variant="small">{message}</Text> : null}
      </View>
      {action && (
        <Button variant="link" tone={tone} style={styles.action} {...action} />
      )}
      {onDismiss && (
        <IconButton
          icon={X}
          size={18}
          tone={tone}
          label={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  )
}
