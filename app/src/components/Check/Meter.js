import { View } from 'react-native'
import { RADII, makeStyles, useColors } from 'theme'

const useStyles = makeStyles((colors) => ({
  track: {
    height: 4,
    borderRadius: RADII.full,
    backgroundColor: colors.pressed,
    overflow: 'hidden'
  }
}))

/** A thin bar, filled by a `share` from 0 to 1 in the colour named by `tone`. */
export default function Meter({ share, tone, style, ...props }) {
  const styles = useStyles()
  const backgroundColor = useColors()[tone]
  return (
    <View style={[styles.track, style]} {...props}>
      <View style={{ flex: 1, width: `${share * 100}%`, backgroundColor }} />
    </View>
  )
}
