import { useNavigation } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import * as api from 'api'
import { Badge, Card, IconButton, Row, showError } from 'components/ui'
import { insightsResource } from 'store/insights'
import { useNetwork } from 'store/networks'
import { removeRow } from 'store/resources'
import { useResource } from 'store/useResource'

// More would bury the devices. The rest follow as these are dismissed.
const MOST_CARDS = 2

export default function InsightCards({ networkId }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights' })
  const navigation = useNavigation()
  const { canAct } = useNetwork()
  const { data: insights, update } = useResource(insightsResource, {
    networkId
  })
  if (!insights?.length) return null

  const open = ({ kind, subjectId }) =>
    kind === 'heavyDevice'
      ? navigation.navigate('DeviceDetail', { networkId, deviceId: subjectId })
      : navigation.setParams({ tab: 'check' })

  const dismiss = (insight) =>
    api.insights.dismiss(networkId, insight.id).then(
      () => update((rows) => removeRow(rows, insight)),
      (error) => showError(error, () => dismiss(insight))
    )

  return (
    <Card list>
      {insights.slice(0, MOST_CARDS).map((insight) => {
        const title = t(`titles.${insight.kind}`, t('badge'))
        return (
          <Row
            key={insight.id}
            title={title}
            badge={<Badge tone="accent" label={t('badge')} />}
            subtitle={insight.text}
            onPress={() => open(insight)}
            action={
              <IconButton
                icon={X}
                size={18}
                label={t('dismiss', { title })}
                disabled={!canAct}
                onPress={() => dismiss(insight)}
              />
            }
          />
        )
      })}
    </Card>
  )
}
