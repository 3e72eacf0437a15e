import { Pressable } from 'react-native'
import { TARGET, makeStyles } from 'theme'

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { backgroundColor: colors.pressed },
  dimmed: { opacity: 0.75 },
  disabled: { opacity: 0.45 }
}))

// On the web, only a button answers the space bar by itself.
const SPACE_ROLES = ['checkbox', 'radio', 'tab']

function onSpace(event, press) {
  if (event.key !== ' ') return
  event.preventDefault()
  press()
}

/** Anything that can be tapped: thumb-sized, and shown as pressed and as disabled (`dim`). */
export default function Touchable({
  role = 'button',
  filled,
  disabled,
  dim = disabled,
  style,
  ...props
}) {
  const styles = useStyles()
  const takesSpace = SPACE_ROLES.includes(role) && !disabled
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={
        takesSpace ? (event) => onSpace(event, props.onPress) : undefined
      }
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        filled
          ? pressed && styles.dimmed
          : (pressed || hovered) && styles.pressed,
        dim && styles.disabled
      ]}
      {...props}
    />
  )
}
