import { useState } from 'react'
import { View } from 'react-native'
import { Skeleton } from 'components/ui'
import lazyView from 'components/ui/lazyView'

const Plot = lazyView(
  () => import('./Plot'),
  ({ height }) => <Skeleton height={height} />
)

/**
 * A chart-kit chart in the theme, as wide as its parent. `kind` is `bar` or
 * `line`, each of `series` is `{yKey, label, tone}`, `label` describes it for
 * screen readers, and other props go to chart-kit. Bars also take
 * `onPick(index)` and `picked`.
 */
export default function Chart({ height = 180, label, ...props }) {
  const [width, setWidth] = useState(0)
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.floor(layout.width))
      }
    >
      {width > 0 && (
        <View aria-hidden>
          <Plot width={width} height={height} {...props} />
        </View>
      )}
    </View>
  )
}
