import { LineChart } from 'react-native-chart-kit/v2'
import { FONT, useColors } from 'theme'
import PickableBars from './PickableBars'

const KINDS = { bar: PickableBars, line: LineChart }

export default function Plot({ kind, series, ...props }) {
  const colors = useColors()
  const Kind = KINDS[kind]
  return (
    <Kind
      legend={false}
      showHorizontalGridLines
      series={series.map(({ tone, ...each }) => ({
        color: colors[tone],
        ...each
      }))}
      theme={{
        background: colors.card,
        plotBackground: colors.card,
        grid: colors.border,
        axis: colors.border,
        text: colors.text,
        mutedText: colors.muted,
        typography: { fontFamily: FONT, axisLabelSize: 11 },
        tooltip: {
          background: colors.bar,
          border: colors.outline,
          text: colors.text,
          mutedText: colors.muted
        }
      }}
      {...props}
    />
  )
}
