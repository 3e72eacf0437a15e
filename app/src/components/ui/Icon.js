import { memo } from 'react'
import { useColors } from 'theme'

const FIXED = { flexShrink: 0 }

/** A lucide icon in a colour of the theme. Its meaning must also be in words. */
export default memo(function Icon({
  as: Shape,
  tone = 'muted',
  size = 20,
  solid
}) {
  const color = useColors()[tone]
  return (
    <Shape
      aria-hidden
      color={color}
      fill={solid ? color : 'none'}
      size={size}
      style={FIXED}
    />
  )
})
