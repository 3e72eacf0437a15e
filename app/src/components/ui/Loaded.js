import CloudOff from 'lucide-react-native/icons/cloud-off'
import { useTranslation } from 'react-i18next'
import Banner from './Banner'
import Button from './Button'
import EmptyState from './EmptyState'
import Skeleton from './Skeleton'

export function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={CloudOff}
      title={title ?? t('errors.title')}
      message={error.message}
    >
      <Button
        variant="outline"
        label={t('common.retry')}
        onPress={() => onRetry()}
      />
    </EmptyState>
  )
}

/** Shows a result of `useResource`: a skeleton, the reason with Retry, or `children(data)`. */
export default function Loaded({
  query: { data, error, reload },
  skeleton = <Skeleton />,
  children
}) {
  const { t } = useTranslation()
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={reload} /> : skeleton
  // With no answer at all, the screen's own banner already says so.
  return (
    <>
      {error?.status > 0 && (
        <Banner
          tone="danger"
          message={error.message}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {children(data)}
    </>
  )
}
