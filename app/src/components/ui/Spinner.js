import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useColors } from 'theme'

export default function Spinner({ tone = 'muted', ...props }) {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={useColors()[tone]}
      {...props}
    />
  )
}
