import { ScrollView } from 'react-native'
import { GUTTER } from 'theme'
import { usePageStyle } from './column'

/** A scrolling column with even gaps: the body of a screen or a tab. */
export default function Page({ wide, style, ...props }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[usePageStyle(wide), { gap: GUTTER }, style]}
      {...props}
    />
  )
}
