import { View } from 'react-native'

// In a browser, a sideways drag selects text or goes back.
export const CAN_SWIPE = false

/** A tab that is out of sight keeps its state, but takes no focus and no drawing. */
export default function TabScene({ shown, label, children }) {
  return (
    <View
      role="tabpanel"
      aria-label={label}
      style={{ flex: 1, visibility: shown ? 'inherit' : 'hidden' }}
    >
      {children}
    </View>
  )
}
