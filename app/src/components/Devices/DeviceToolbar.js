import Busiest from 'lucide-react-native/icons/arrow-down-wide-narrow'
import Alphabet from 'lucide-react-native/icons/arrow-down-a-z'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View, useWindowDimensions } from 'react-native'
import { Chips, IconButton } from 'components/ui'
import TextBox from 'components/ui/TextBox'
import { GUTTER, makeStyles } from 'theme'
import { FILTERS } from './arrange'

const useStyles = makeStyles((colors) => ({
  bar: { backgroundColor: colors.page, paddingVertical: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 12
  },
  filters: { flex: 1 },
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 }
}))

/** Filters with their counts, search and sort. It stays at the top of the list. */
export default memo(function DeviceToolbar({ devices, view, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'devices' })
  const styles = useStyles()
  const { width } = useWindowDimensions()
  const [searching, setSearching] = useState(view.search !== '')
  const otherSort = view.sort === 'name' ? 'activity' : 'name'
  const filters = Object.entries(FILTERS).map(([value, test]) => ({
    value,
    label: t(`filters.${value}`),
    count: devices?.filter(test).length
  }))

  function toggleSearch() {
    setSearching(!searching)
    if (searching) onChange({ search: '' })
  }

  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Chips
          snug={width < 380 || devices?.length >= 100}
          label={t('filter')}
          options={filters}
          value={view.filter}
          onChange={(filter) => onChange({ filter })}
          style={styles.filters}
        />
        <IconButton
          icon={searching ? X : Search}
          size={20}
          label={t(searching ? 'closeSearch' : 'openSearch')}
          onPress={toggleSearch}
        />
        <IconButton
          icon={view.sort === 'name' ? Alphabet : Busiest}
          tone={view.sort === 'name' ? 'neutral' : 'accent'}
          size={20}
          label={t(`sortBy.${otherSort}`)}
          onPress={() => onChange({ sort: otherSort })}
        />
      </View>
      {searching && (
        <View style={styles.search}>
          <TextBox
            autoFocus
            inputMode="search"
            label={t('search')}
            placeholder={t('searchHint')}
            value={view.search}
            onChangeText={(search) => onChange({ search })}
          />
        </View>
      )}
    </View>
  )
})
