import { View } from 'react-native'
import { RADII, makeStyles, useColors } from 'theme'
import Icon from './Icon'

const useStyles = makeStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full
  },
  dot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 14,
    height: 14,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.card
  }
}))

/** An icon on its tone's tint. `dot` is the colour of a status dot on its rim. */
export default function IconCircle({
  icon,
  tone = 'neutral',
  dot,
  size = 40,
  ...props
}) {
  const styles = useStyles()
  const colors = useColors()
  return (
    <View
      {...props}
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }
      ]}
    >
      <Icon as={icon} tone={tone} size={size / 2} />
      {dot && <View style={[styles.dot, { backgroundColor: colors[dot] }]} />}
    </View>
  )
}
