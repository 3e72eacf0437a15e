import { t } from 'i18next'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'
import { Text } from 'components/ui'
import { formatRate } from 'format/units'
import { selectRates } from 'store/rates'

// Below this, a device is only keeping its connections alive.
const IDLE_BPS = 1000

const styles = StyleSheet.create({
  rate: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  figure: { fontVariant: ['tabular-nums'] }
})

function selectFigures(state, networkId, id) {
  const tick = selectRates(state, networkId)
  if (!tick) return null
  const { rxBps = 0, txBps = 0 } = tick.byDevice[id] ?? {}
  return Math.max(rxBps, txBps) < IDLE_BPS ? [] : [rxBps, txBps].map(formatRate)
}

/** A row's live figures: the only part of it that a rate tick redraws. */
export default memo(function DeviceRate({ networkId, id, inline }) {
  const figures = useSelector(
    (state) => selectFigures(state, networkId, id),
    shallowEqual
  )
  if (!figures) return null
  const [down, up] = figures
  return (
    <View style={inline ? styles.inline : styles.rate}>
      {down && (
        <Text
          variant="tag"
          numberOfLines={1}
          style={styles.figure}
        >{`${down} ↓`}</Text>
      )}
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        style={styles.figure}
      >
        {up ? `${up} ↑` : t('devices.idle')}
      </Text>
    </View>
  )
})
