import Clipboard from '@react-native-clipboard/clipboard'

export async function copyText(text) {
  Clipboard.setString(text)
}
