import Gauge from 'lucide-react-native/icons/gauge'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import CheckItem from 'components/Check/CheckItem'
import ShareHistoryButton from 'components/Check/ShareHistoryButton'
import TrendWidget from 'components/Check/TrendWidget'
import {
  Banner,
  Button,
  EmptyState,
  Loaded,
  Section,
  VStack
} from 'components/ui'
import Screen from 'layouts/Screen'
import { usePageStyle } from 'layouts/column'
import { isOver, useCheckHistory } from 'store/checks'
import { useNetworkId } from 'store/networks'
import { RADII, makeStyles } from 'theme'

// The rows are virtualized, so each draws its own part of the card.
const useStyles = makeStyles((colors) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden'
  },
  first: {
    marginTop: 8,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg
  },
  last: { borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg }
}))

function Older({ load, loading, error }) {
  const { t } = useTranslation()
  return (
    <VStack space="sm" mt="$2">
      {error && <Banner tone="danger" message={error.message} />}
      <Button
        variant="link"
        label={t(error ? 'common.retry' : 'check.history.older')}
        busy={loading}
        onPress={load}
      />
    </VStack>
  )
}

export default function CheckHistory() {
  const { t } = useTranslation(undefined, { keyPrefix: 'check.history' })
  const styles = useStyles()
  const networkId = useNetworkId()
  const { more, ...query } = useCheckHistory(networkId)
  const checks = query.data?.filter(isOver) ?? []

  const renderItem = ({ item, index }) => (
    <View
      style={[
        styles.row,
        index === 0 && styles.first,
        index === checks.length - 1 && styles.last
      ]}
    >
      <CheckItem check={item} />
    </View>
  )

  const header = () =>
    checks.length === 0 ? (
      <EmptyState icon={Gauge} title={t('empty')} message={t('emptyHint')} />
    ) : (
      <Section title={t('all')} action={<ShareHistoryButton />}>
        <TrendWidget networkId={networkId} />
      </Section>
    )

  return (
    <Screen title={t('screen')} scroll={false}>
      <FlatList
        tabIndex={0}
        contentContainerStyle={usePageStyle()}
        data={checks}
        renderItem={renderItem}
        ListHeaderComponent={<Loaded query={query}>{header}</Loaded>}
        ListFooterComponent={more && <Older {...more} />}
        onEndReachedThreshold={0.5}
        onEndReached={() => more && !more.loading && !more.error && more.load()}
      />
    </Screen>
  )
}
