import { View } from 'react-native'
import { RADII, makeStyles } from 'theme'
import Icon from './Icon'
import Text from './Text'
import Touchable from './Touchable'

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card
  },
  snug: { paddingHorizontal: 6, gap: 3 },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary }
}))

/**
 * A choice among `options`, each `{value, label, icon?, count?, name?}`, where
 * `name` is a fuller label for screen readers. An array as `value` allows several.
 */
export default function Chips({
  label,
  options,
  value,
  onChange,
  disabled,
  snug,
  style
}) {
  const styles = useStyles()
  const several = Array.isArray(value)
  const toggled = (one) =>
    value.includes(one) ? value.filter((each) => each !== one) : [...value, one]
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, style]}
    >
      {options.map((option) => {
        const chosen = several
          ? value.includes(option.value)
          : value === option.value
        const pick = () =>
          onChange(several ? toggled(option.value) : option.value)
        const tone = chosen ? 'onFill' : 'neutral'
        return (
          <Touchable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            aria-label={option.name}
            filled
            disabled={disabled}
            onPress={pick}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                snug && styles.snug,
                chosen && styles.chosen
              ]}
            >
              {option.icon && <Icon as={option.icon} tone={tone} size={16} />}
              <Text variant="label" tone={tone}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="caption" tone={tone}>
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
