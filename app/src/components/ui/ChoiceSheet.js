import { useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import ActionSheet, { ScrollView } from 'react-native-actions-sheet'
import { GUTTER, WIDTHS, makeStyles, useColors } from 'theme'
import Button from './Button'
import Card from './Card'
import Row from './Row'
import Text from './Text'

const useStyles = makeStyles((colors) => ({
  sheet: {
    backgroundColor: colors.card,
    maxWidth: WIDTHS.column,
    alignSelf: 'center'
  },
  grip: { backgroundColor: colors.outline, width: 36, height: 4, marginTop: 8 },
  options: { marginHorizontal: GUTTER, backgroundColor: colors.field },
  part: { padding: GUTTER, gap: 4 }
}))

/** Draws what `choose` asks. */
export default function ChoiceSheet({ title, message, options, answer }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const sheet = useRef(null)
  useEffect(() => sheet.current.show(), [])
  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      containerStyle={styles.sheet}
      indicatorStyle={styles.grip}
      overlayColor={useColors().scrim}
      defaultOverlayOpacity={1}
      backdropProps={{ role: 'button', 'aria-label': t('common.close') }}
      onClose={() => answer()}
    >
      <ScrollView>
        <View style={styles.part}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {message ? (
            <Text variant="small" tone="muted">
              {message}
            </Text>
          ) : null}
        </View>
        <Card list style={styles.options}>
          {options.map(({ value, label, hint, icon }) => (
            <Row
              key={label}
              icon={icon}
              title={label}
              trailing={
                <Text variant="small" tone="muted">
                  {hint}
                </Text>
              }
              chevron={false}
              onPress={() => answer(value)}
            />
          ))}
        </Card>
        <View style={styles.part}>
          <Button
            variant="outline"
            label={t('common.cancel')}
            onPress={() => sheet.current.hide()}
          />
        </View>
      </ScrollView>
    </ActionSheet>
  )
}
