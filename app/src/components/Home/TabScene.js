export const CAN_SWIPE = true

// The native pager already keeps screen readers to the tab that is shown.
export default function TabScene({ children }) {
  return children
}
