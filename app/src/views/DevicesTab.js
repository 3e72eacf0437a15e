import { ScrollView, StyleSheet, View } from 'react-native'
import DeviceList from 'components/Devices/DeviceList'
import Overview from 'components/Home/Overview'
import lazyView, { usePreload } from 'components/ui/lazyView'
import { useColumn } from 'layouts/column'
import { useNetwork } from 'store/networks'
import { useWide } from 'theme'

/** Fetched ahead, so that a row opens at once, and offline too. */
export const DeviceDetail = lazyView(() => import('./DeviceDetail'))

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  side: { width: 400, flexGrow: 0 },
  list: { marginTop: 4 }
})

export default function DevicesTab({ networkId }) {
  const { network, canAct } = useNetwork()
  usePreload(DeviceDetail)
  const wide = useWide()
  const column = useColumn(true)
  if (!network) return null
  const overview = <Overview networkId={networkId} />
  if (!wide)
    return <DeviceList network={network} canAct={canAct} header={overview} />
  return (
    <View style={[styles.split, column]}>
      <ScrollView style={styles.side}>{overview}</ScrollView>
      <DeviceList network={network} canAct={canAct} style={styles.list} />
    </View>
  )
}
