import { Text as NativeText } from 'react-native'
import { TYPE, makeStyles } from 'theme'

const useStyles = makeStyles((colors) => ({
  ...TYPE,
  ...Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`in ${name}`, { color }])
  ),
  center: { textAlign: 'center' },
  shrink: { flexShrink: 1 }
}))

/** `variant` is a key of TYPE and `tone` a colour's name. `level` makes it a heading. */
export default function Text({
  variant = 'body',
  tone = 'text',
  center,
  level,
  style,
  ...props
}) {
  const styles = useStyles()
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={2}
      style={[
        styles.shrink,
        styles[variant],
        styles[`in ${tone}`],
        center && styles.center,
        style
      ]}
      {...props}
    />
  )
}
