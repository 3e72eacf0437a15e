import { StyleSheet } from 'react-native'
import { RADII } from 'theme'
import Icon from './Icon'
import Touchable from './Touchable'

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full
  }
})

export default function IconButton({
  icon,
  label,
  tone = 'neutral',
  size = 22,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon as={icon} tone={tone} size={size} />
    </Touchable>
  )
}
