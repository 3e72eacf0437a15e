import { StyleSheet } from 'react-native'

// The library reads this while it loads, and React Native 0.86 dropped it.
StyleSheet.absoluteFillObject = StyleSheet.absoluteFill

export default require('react-native-skeleton-placeholder').default
