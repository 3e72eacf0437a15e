import { View } from 'react-native'
import { BarChart } from 'react-native-chart-kit/v2'
import { Rect } from 'react-native-svg'

const UNTOUCHABLE = { pointerEvents: 'none' }

/**
 * A bar chart in which a tap picks the nearest column. chart-kit's own tap has
 * to land on the bar, which can be one pixel high.
 */
export default function PickableBars({ picked, onPick, ...props }) {
  if (!onPick) return <BarChart {...props} />
  const middles = new Map()

  function renderBar({
    bar: { dataIndex, x, y, width, height, color },
    radius
  }) {
    middles.set(dataIndex, x + width / 2)
    const faded = picked !== undefined && picked !== dataIndex
    return (
      <Rect
        {...{ x, y, width, height }}
        rx={radius}
        fill={color}
        fillOpacity={faded ? 0.3 : 1}
      />
    )
  }

  function pick({ nativeEvent: { locationX } }) {
    const distance = ([, middle]) => Math.abs(middle - locationX)
    const [nearest] = [...middles].sort((a, b) => distance(a) - distance(b))
    if (nearest) onPick(nearest[0])
  }

  return (
    <View
      testID="bars"
      onStartShouldSetResponder={() => true}
      onResponderRelease={pick}
    >
      <View style={UNTOUCHABLE}>
        <BarChart {...props} renderBar={renderBar} />
      </View>
    </View>
  )
}
