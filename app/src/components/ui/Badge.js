import { RADII, TONES, makeStyles } from 'theme'
import Text from './Text'

const useStyles = makeStyles((colors) => ({
  badge: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.sm,
    overflow: 'hidden'
  },
  ...Object.fromEntries(
    TONES.map((tone) => [tone, { backgroundColor: colors[`${tone}Tint`] }])
  )
}))

/** `tone` is one of TONES. */
export default function Badge({ label, tone = 'neutral' }) {
  const styles = useStyles()
  return (
    <Text
      variant="tag"
      tone={tone}
      numberOfLines={1}
      style={[styles.badge, styles[tone]]}
    >
      {label}
    </Text>
  )
}
