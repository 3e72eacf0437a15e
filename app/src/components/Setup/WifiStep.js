import Wifi from 'lucide-react-native/icons/wifi'
import { useTranslation } from 'react-i18next'
import { PAYLOADS } from '#protocol/commands.js'
import { Form } from 'components/Form'
import WifiFields from 'components/Settings/WifiFields'
import StepActions from './StepActions'
import StepHeading from './StepHeading'

export default function WifiStep({ state, send }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'setup.wifi' })
  return (
    <>
      <StepHeading icon={Wifi} title={t('title')} intro={t('intro')} />
      <Form
        schema={PAYLOADS.setWifi}
        initialValues={state.wifi ?? { ssid: '', password: '' }}
        onSubmit={(wifi) => send({ type: 'wifi', wifi })}
      >
        {({ submitForm }) => (
          <>
            <WifiFields hint={t('passwordHint')} />
            <StepActions
              state={state}
              send={send}
              label={t('submit')}
              onPress={submitForm}
            />
          </>
        )}
      </Form>
    </>
  )
}
