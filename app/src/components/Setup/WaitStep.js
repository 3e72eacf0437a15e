import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useTranslation } from 'react-i18next'
import { Banner, Card, HStack, Icon, Spinner, Text } from 'components/ui'
import StepActions from './StepActions'
import StepHeading from './StepHeading'

const MARKS = {
  ahead: <Icon as={Circle} />,
  running: <Spinner tone="accent" size={20} />,
  done: <Icon as={CircleCheck} tone="success" />,
  failed: <Icon as={CircleX} tone="danger" />
}

const Stage = ({ status, label }) => (
  <HStack space="md" alignItems="center" p="$4">
    {MARKS[status]}
    <Text tone={status === 'ahead' ? 'muted' : 'text'}>{label}</Text>
  </HStack>
)

export default function WaitStep({ state, send }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'setup.wait' })
  const { room, accepted, failure, draft, wifi } = state
  const current = failure ? 'failed' : 'running'
  return (
    <>
      <StepHeading
        icon={Hourglass}
        title={t('title', { room })}
        intro={t('intro')}
      />
      <Card list>
        <Stage status={accepted ? 'done' : current} label={t('send')} />
        <Stage status={accepted ? current : 'ahead'} label={t('online')} />
      </Card>
      {accepted && (
        <Banner message={t('rejoin', { ssid: draft?.ssid ?? wifi?.ssid })} />
      )}
      <StepActions state={state} send={send} />
    </>
  )
}
