import {
  useNavigation,
  useNavigationState,
  useRoute
} from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton, Text } from 'components/ui'
import { makeStyles } from 'theme'
import { useColumn } from './column'

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.bar },
  line: { borderBottomWidth: 1, borderBottomColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 4
  },
  title: { flex: 1, paddingHorizontal: 4 },
  alone: { paddingLeft: 12 }
}))

/** `joined` leaves out its lower edge, for tabs that follow. */
export default function TopBar({ title, actions, onBack, wide, joined }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { key } = useRoute()
  const first = useNavigationState(({ routes }) => routes[0].key === key)
  const back =
    onBack === undefined && !first ? () => navigation.goBack() : onBack
  return (
    <View
      role="banner"
      style={[
        styles.bar,
        !joined && styles.line,
        { paddingTop: useSafeAreaInsets().top }
      ]}
    >
      <View style={[styles.row, useColumn(wide)]}>
        {back && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={() => back()}
          />
        )}
        <Text
          variant="heading"
          level={1}
          numberOfLines={1}
          style={[styles.title, !back && styles.alone]}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  )
}
