import { StyleSheet, View } from 'react-native'
import Card from './Card'
import Figure from './Figure'
import Icon from './Icon'
import Text from './Text'

// Three to a line leave no room for more.
const MOST_SCALE = 1.35

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingHorizontal: 12, paddingVertical: 8 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 4 }
})

/** A small card with a label and one figure. Tiles share an HStack's width. */
export default function Tile({
  icon,
  iconTone,
  label,
  value,
  unit,
  size,
  tone,
  children,
  style,
  ...props
}) {
  return (
    <Card style={[styles.tile, style]} {...props}>
      <View style={styles.label}>
        {icon && <Icon as={icon} tone={iconTone} size={14} />}
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={MOST_SCALE}>
          {label}
        </Text>
      </View>
      <Figure
        value={value}
        unit={unit}
        size={size}
        tone={tone}
        maxFontSizeMultiplier={MOST_SCALE}
      />
      {children}
    </Card>
  )
}
