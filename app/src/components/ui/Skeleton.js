import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RADII, useColors } from 'theme'
import Shimmer from './Shimmer'

/** The outline of `rows` list rows, or of one block of `height`. */
export default function Skeleton({ rows = 4, height }) {
  const { t } = useTranslation()
  const colors = useColors()
  // The shimmer reads these shapes from plain style objects.
  const bone = (width, size, borderRadius = RADII.sm) => (
    <View
      style={{
        width,
        height: size,
        borderRadius,
        backgroundColor: colors.pressed
      }}
    />
  )
  const row = (_, index) => (
    <View
      key={index}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 10
      }}
    >
      {bone(40, 40, 20)}
      <View style={{ gap: 8 }}>
        {bone(170 - (index % 3) * 24, 14)}
        {bone(96, 10)}
      </View>
    </View>
  )
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <Shimmer backgroundColor={colors.pressed} highlightColor={colors.card}>
        <View>
          {height
            ? bone('100%', height, RADII.lg)
            : Array.from({ length: rows }, row)}
        </View>
      </Shimmer>
    </View>
  )
}
