import { StyleSheet, View } from 'react-native'
import QRCode from 'react-native-qrcode-svg'
import { RADII } from 'theme'

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: RADII.lg, overflow: 'hidden' }
})

/** Black on white with a margin, in dark mode too: not every camera reads the reverse. */
export default function QrCode({ value, label }) {
  return (
    <View role="img" accessible aria-label={label} style={styles.frame}>
      <QRCode value={value} size={224} quietZone={24} />
    </View>
  )
}
