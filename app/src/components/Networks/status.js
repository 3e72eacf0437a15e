import { t } from 'i18next'

/** How a network's state is worded and coloured, on the list and at home. */
export function networkStatus({ status, internet }) {
  if (status !== 'online')
    return { label: t('common.offline'), tone: 'danger', dot: 'destructive' }
  if (!internet)
    return {
      label: t('errors.outage.no_internet'),
      tone: 'warning',
      dot: 'caution'
    }
  return { label: t('common.online'), tone: 'success', dot: 'online' }
}
