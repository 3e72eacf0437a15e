import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text, Touchable } from 'components/ui'
import OutageBanner from 'layouts/OutageBanner'
import { useColumn } from 'layouts/column'
import { makeStyles } from 'theme'

const useStyles = makeStyles((colors) => ({
  bar: {
    backgroundColor: colors.bar,
    borderBottomWidth: 1,
    borderBottomColor: colors.border
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 160,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent'
  },
  chosen: { borderBottomColor: colors.underline }
}))

export default function HomeTabBar({
  navigationState: { routes, index },
  jumpTo
}) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <>
      <View style={styles.bar}>
        <View role="tablist" style={[styles.tabs, useColumn(true)]}>
          {routes.map(({ key }, at) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={at === index}
              style={[styles.tab, at === index && styles.chosen]}
              onPress={() => jumpTo(key)}
            >
              <Text
                variant="label"
                tone={at === index ? 'text' : 'muted'}
                center
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {t(`home.tabs.${key}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <OutageBanner wide />
    </>
  )
}
