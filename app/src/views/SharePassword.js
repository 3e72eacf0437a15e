import { useTranslation } from 'react-i18next'
import Screen from 'layouts/Screen'

export default function SharePassword() {
  const { t } = useTranslation()
  return <Screen title={t('home.share')} />
}
