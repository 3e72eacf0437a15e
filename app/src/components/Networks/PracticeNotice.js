import FlaskConical from 'lucide-react-native/icons/flask-conical'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { Banner } from 'components/ui'
import { healthResource } from 'store/account'
import { selectServer } from 'store/session'
import { useResource } from 'store/useResource'

/** Says so when the server's practice home has no real router behind it. */
export default function PracticeNotice({ brief }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'networks.simulated' })
  const server = useSelector(selectServer)
  const { data } = useResource(healthResource, server ? { server } : null)
  if (!data?.practice?.simulated) return null
  return (
    <Banner
      tone="info"
      icon={FlaskConical}
      title={t('title')}
      message={brief ? null : t('message')}
    />
  )
}
