import { Input, InputField } from './gluestack'
import { useState } from 'react'
import { RADII, TYPE, makeStyles, useColors } from 'theme'

const { fontFamily, fontSize } = TYPE.body

const useStyles = makeStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.md,
    backgroundColor: colors.field
  },
  focused: {
    borderColor: colors.download,
    boxShadow: `0 0 0 1px ${colors.download}`
  },
  invalid: { borderColor: colors.danger },
  readOnly: { borderColor: colors.border, backgroundColor: colors.neutralTint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 12,
    fontFamily,
    fontSize,
    color: colors.text,
    outlineWidth: 0
  }
}))

/** A bare text input. `children` sit at its end. Forms use `Field`. */
export default function TextBox({
  label,
  invalid,
  readOnly,
  onBlur,
  children,
  ...props
}) {
  const styles = useStyles()
  const [focused, setFocused] = useState(false)
  return (
    <Input
      isInvalid={invalid}
      isReadOnly={readOnly}
      style={[
        styles.box,
        readOnly && styles.readOnly,
        invalid && styles.invalid,
        focused && styles.focused
      ]}
    >
      <InputField
        aria-label={label}
        readOnly={readOnly}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={useColors().muted}
        style={styles.input}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false)
          onBlur?.()
        }}
        {...props}
      />
      {children}
    </Input>
  )
}
