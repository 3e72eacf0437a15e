import { useTranslation } from 'react-i18next'
import { joinCode } from '#protocol/join-code.js'
import SharePanel from './SharePanel'

export default function WifiSharePanel({ ssid, password }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'share.wifi' })
  return (
    <SharePanel
      title={t('title', { ssid })}
      code={joinCode({ ssid, password })}
      caption={t('caption')}
      text={t('text', { ssid, password })}
      fields={[
        { label: t('name'), value: ssid },
        { label: t('password'), value: password }
      ]}
    />
  )
}
