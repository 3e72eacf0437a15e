import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { '50%': { opacity: 0.45 } },
    animationDuration: '1.4s',
    animationIterationCount: 'infinite'
  }
})

export default function Shimmer({ children }) {
  return <View style={styles.pulse}>{children}</View>
}
