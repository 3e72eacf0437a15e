import Haptics from 'react-native-haptic-feedback'

const PATTERNS = {
  tap: 'impactMedium',
  success: 'notificationSuccess',
  failure: 'notificationError'
}

export const feel = (what) => Haptics.trigger(PATTERNS[what])
