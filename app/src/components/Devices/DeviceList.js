import { useNavigation } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'
import { FlatList, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { usePause } from 'components/Control/usePause'
import { Loaded, Skeleton } from 'components/ui'
import { useColumn } from 'layouts/column'
import { useDevices } from 'store/useDevices'
import { GUTTER, WIDTHS } from 'theme'
import DeviceItem from './DeviceItem'
import DeviceToolbar from './DeviceToolbar'
import NoDevices from './NoDevices'
import useSteadyOrder from './useSteadyOrder'

const NONE = []
// The toolbar is the first item, so that it can stick once the header has gone.
const TOOLBAR = { id: 'toolbar' }

/** The live, virtualized list. `header` scrolls away above it. */
export default function DeviceList({ network, canAct, header, style }) {
  const navigation = useNavigation()
  const query = useDevices()
  const { data: devices, changes, selfId } = query
  const [view, setView] = useState({ filter: 'all', search: '', sort: 'name' })
  const { rows, handlers } = useSteadyOrder(devices ?? NONE, network, view)
  const { toggle } = usePause(network, selfId)
  const framed = useWindowDimensions().width > WIDTHS.column
  const networkId = network.id

  const changeView = useCallback(
    (change) => setView((last) => ({ ...last, ...change })),
    []
  )
  const open = useCallback(
    ({ id }) =>
      navigation.navigate('DeviceDetail', { networkId, deviceId: id }),
    [navigation, networkId]
  )
  const items = useMemo(() => [TOOLBAR, ...rows], [rows])

  const renderItem = ({ item, index }) =>
    item === TOOLBAR ? (
      <DeviceToolbar devices={devices} view={view} onChange={changeView} />
    ) : (
      <DeviceItem
        device={item}
        change={changes.get(item.id)}
        network={network}
        isSelf={item.id === selfId}
        canAct={canAct}
        framed={framed}
        first={index === 1}
        last={index === rows.length}
        onOpen={open}
        onToggle={toggle}
      />
    )

  const footer = (
    <Loaded query={query} skeleton={<Skeleton rows={8} />}>
      {() =>
        rows.length === 0 && (
          <NoDevices
            view={view}
            network={network}
            onShowAll={() => changeView({ filter: 'all', search: '' })}
            onShare={() => navigation.navigate('SharePassword', { networkId })}
          />
        )
      }
    </Loaded>
  )

  return (
    <FlatList
      testID="devices"
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      stickyHeaderIndices={[header ? 1 : 0]}
      initialNumToRender={14}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={[
        useColumn(true),
        { paddingBottom: GUTTER + useSafeAreaInsets().bottom }
      ]}
      {...handlers}
    />
  )
}
