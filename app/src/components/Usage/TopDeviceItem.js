import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DEVICE_ICONS } from 'components/Devices/DeviceIcon'
import { IconCircle, Text, Touchable } from 'components/ui'
import { formatBytes } from 'format/units'
import { GUTTER, RADII, makeStyles } from 'theme'

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  body: { flex: 1, gap: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8
  },
  total: { flexShrink: 0 },
  track: {
    flexDirection: 'row',
    height: 6,
    borderRadius: RADII.full,
    overflow: 'hidden',
    backgroundColor: colors.border
  },
  down: { backgroundColor: colors.download },
  up: { backgroundColor: colors.upload }
}))

/** A device's bytes, with a bar for its share of the network's `total`. */
export default function TopDeviceItem({
  device,
  bytesDown,
  bytesUp,
  total,
  onPress
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  const share = (bytes) => ({ width: `${(100 * bytes) / Math.max(total, 1)}%` })
  return (
    <Touchable
      disabled={!device}
      dim={false}
      style={styles.row}
      onPress={onPress}
    >
      <IconCircle icon={DEVICE_ICONS[device?.type ?? 'other']} />
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1}>
            {device?.name ?? t('usage.forgotten')}
          </Text>
          <Text variant="small" tone="muted" style={styles.total}>
            {formatBytes(bytesDown + bytesUp)}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.down, share(bytesDown)]} />
          <View style={[styles.up, share(bytesUp)]} />
        </View>
      </View>
    </Touchable>
  )
}
