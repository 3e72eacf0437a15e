import Text from './Text'

/** A large number with a small unit. `size` is `strong`, `figure` or `display`. */
export default function Figure({ value, unit, size = 'figure', ...props }) {
  return (
    <Text variant={size} {...props}>
      {value}
      {unit ? (
        <Text
          variant={size === 'display' ? 'small' : 'caption'}
          tone="muted"
          maxFontSizeMultiplier={props.maxFontSizeMultiplier ?? 2}
        >
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  )
}
