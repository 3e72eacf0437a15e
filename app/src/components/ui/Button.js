import { RADII, makeStyles } from 'theme'
import Icon from './Icon'
import Spinner from './Spinner'
import Text from './Text'
import Touchable from './Touchable'

const TEXT_TONES = {
  primary: 'onFill',
  danger: 'onFill',
  outline: 'text',
  link: 'accent'
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.md
  },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.destructive },
  outline: { borderWidth: 1, borderColor: colors.outline },
  link: { paddingHorizontal: 8 }
}))

/** `variant` is `primary`, `outline`, `danger` or `link`; `tone` colours the label. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  tone = TEXT_TONES[variant],
  busy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      filled={TEXT_TONES[variant] === 'onFill'}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {busy ? (
        <Spinner tone={tone} size={18} aria-hidden />
      ) : (
        icon && <Icon as={icon} tone={tone} size={18} />
      )}
      <Text
        variant={variant === 'link' ? 'label' : 'strong'}
        tone={tone}
        center
      >
        {label}
      </Text>
    </Touchable>
  )
}
