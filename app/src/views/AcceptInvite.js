import { useTranslation } from 'react-i18next'
import Screen from 'layouts/Screen'

export default function AcceptInvite() {
  const { t } = useTranslation()
  return <Screen title={t('networks.acceptInvite')} />
}
