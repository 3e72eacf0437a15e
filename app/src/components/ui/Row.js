import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet, View } from 'react-native'
import { GUTTER } from 'theme'
import Icon from './Icon'
import IconCircle from './IconCircle'
import Text from './Text'
import Touchable from './Touchable'

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  words: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8
  },
  value: { maxWidth: '62%', textAlign: 'right' },
  action: { flexDirection: 'row', alignItems: 'center', marginRight: 8 }
})

/**
 * A list row: a round icon, a bold title over one muted line, and at its end a
 * `value` (text), `trailing` (any view) or `action` (a control of its own).
 */
export default function Row({
  icon,
  tone,
  dot,
  title,
  badge,
  subtitle,
  value,
  trailing,
  action,
  onPress,
  chevron = Boolean(onPress) && !action,
  ...props
}) {
  const Main = onPress ? Touchable : View
  const plain = value !== undefined && !icon
  return (
    <View style={styles.row}>
      <Main style={styles.main} {...(onPress && { onPress })} {...props}>
        {icon && <IconCircle icon={icon} tone={tone} dot={dot} />}
        <View style={styles.words}>
          <View style={styles.title}>
            <Text
              variant={plain ? 'body' : 'strong'}
              tone={tone === 'danger' ? tone : 'text'}
            >
              {title}
            </Text>
            {badge}
          </View>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <Text tone="muted" selectable={!onPress} style={styles.value}>
            {value}
          </Text>
        )}
        {trailing}
        {chevron && <Icon as={ChevronRight} size={18} />}
      </Main>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  )
}
