// Only the action sheet has gestures on the web, and it brings its own root.
export { View as default } from 'react-native'
