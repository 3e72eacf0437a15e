import { useTranslation } from 'react-i18next'
import WifiSharePanel from 'components/Share/WifiSharePanel'
import { Banner, Loaded } from 'components/ui'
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
      <Loaded query={useWifi(networkId)}>
        {({ ssid, password }) => (
          <>
            <WifiSharePanel ssid={ssid} password={password} />
            <Banner
              message={t('share.wifi.fullAccess')}
              action={{ label: t('share.wifi.useGuest'), onPress: openGuest }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  )
}
