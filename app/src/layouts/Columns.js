import { View } from 'react-native'
import { GUTTER, useWide } from 'theme'

/** Two parts of a `wide` Screen: side by side where there is room, else stacked. */
export default function Columns({ first, second }) {
  const wide = useWide()
  const part = { gap: GUTTER, flex: wide ? 1 : undefined }
  return (
    <View style={{ gap: GUTTER, flexDirection: wide ? 'row' : 'column' }}>
      <View style={part}>{first}</View>
      <View style={part}>{second}</View>
    </View>
  )
}
