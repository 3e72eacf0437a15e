import { useTranslation } from 'react-i18next'
import WifiSharePanel from 'components/Share/WifiSharePanel'
import { Banner, Loaded, Skeleton } from 'components/ui'
import Screen from 'layouts/Screen'
import { useNetworkId } from 'store/networks'
import { useWifi } from 'store/wifi'

export default function SharePassword({ navigation }) {
  const { t } = useTranslation()
  const networkId = useNetworkId()
  const openGuest = () =>
    navigation.popTo('NetworkHome', { networkId, tab: 'guest' })
  return (
    <Screen title={t('home.share')}>
      <Loaded query={useWifi(networkId)} skeleton={<Skeleton height={490} />}>
        {({ ssid, password }) => (
          <WifiSharePanel ssid={ssid} password={password} />
        )}
      </Loaded>
      <Banner
        message={t('share.wifi.fullAccess')}
        action={{ label: t('share.wifi.useGuest'), onPress: openGuest }}
      />
    </Screen>
  )
}
