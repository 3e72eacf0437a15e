import { memo } from 'react'
import { View } from 'react-native'
import PauseButton from 'components/Control/PauseButton'
import { describeControl } from 'components/Control/describe'
import { Badge, Text, Touchable } from 'components/ui'
import { GUTTER, RADII, makeStyles } from 'theme'
import DeviceIcon from './DeviceIcon'
import DeviceRate from './DeviceRate'
import SecondLine from './SecondLine'
import { describePlace, tagsOf } from './describe'

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: GUTTER / 2,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border
  },
  framed: {
    marginHorizontal: GUTTER,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden'
  },
  first: { borderTopLeftRadius: RADII.lg, borderTopRightRadius: RADII.lg },
  last: { borderBottomWidth: 1 },
  framedLast: {
    borderBottomLeftRadius: RADII.lg,
    borderBottomRightRadius: RADII.lg
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 6
  },
  words: { flex: 1, gap: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 6,
    overflow: 'hidden'
  },
  name: { minWidth: 48 },
  wraps: { flexWrap: 'wrap' },
  spacer: { width: 52 }
}))

/**
 * `framed`, `first` and `last` shape a run of rows into a card, on a wide
 * screen. `cramped` moves the rate under the name, for large text.
 */
export default memo(function DeviceItem({
  device,
  change,
  network,
  isSelf,
  canAct,
  cramped,
  framed,
  first,
  last,
  onOpen,
  onToggle
}) {
  const styles = useStyles()
  const control = describeControl(device, change, network)
  const tags = tagsOf(device, isSelf)
  const rate = device.online && !device.paused && (
    <DeviceRate networkId={device.networkId} id={device.id} inline={cramped} />
  )
  const place = describePlace(device, network)

  return (
    <View
      style={[
        styles.row,
        last && styles.last,
        framed && [
          styles.framed,
          first && styles.first,
          last && styles.framedLast
        ]
      ]}
    >
      <Touchable
        testID="device"
        style={styles.main}
        onPress={() => onOpen(device)}
      >
        <DeviceIcon device={device} tone={control?.tone} />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text
              testID="deviceName"
              variant="strong"
              tone={device.online ? 'text' : 'muted'}
              numberOfLines={1}
              style={styles.name}
            >
              {device.name}
            </Text>
            {tags.map((tag) => (
              <Badge key={tag.label} {...tag} />
            ))}
          </View>
          <View style={[styles.line, styles.wraps]}>
            {control && <Badge label={control.label} tone={control.tone} />}
            <SecondLine note={control?.note} place={place} />
          </View>
          {cramped && rate}
        </View>
        {!cramped && rate}
      </Touchable>
      {device.protected ? (
        <View style={styles.spacer} />
      ) : (
        <PauseButton
          device={device}
          busy={change !== undefined}
          disabled={!canAct}
          onPress={() => onToggle(device)}
        />
      )}
    </View>
  )
})
