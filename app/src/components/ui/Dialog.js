import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER, makeStyles } from 'theme'
import Card from './Card'
import Text from './Text'

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER
  },
  dialog: { width: '100%', maxWidth: 400, padding: 20, gap: GUTTER }
}))

/** A card over the screen, open while it is rendered. It can hold a Form. */
export default function Dialog({ title, message, onClose, children }) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const clear = { paddingTop: GUTTER + top, paddingBottom: GUTTER + bottom }
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          contentContainerStyle={[styles.middle, clear]}
          keyboardShouldPersistTaps="handled"
        >
          <Card style={styles.dialog}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  )
}
