import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import * as z from 'zod/mini'
import { serverUrl } from '#protocol/addresses.js'
import { Field, Form, SubmitButton } from 'components/Form'
import { Text } from 'components/ui'
import Screen from 'layouts/Screen'
import { switchServer } from 'store/account'
import { selectServer } from 'store/session'
import { checkServer } from 'store/signInFlow'

const schema = z.object({ server: serverUrl })

export default function ServerAddress({ navigation }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'signIn.server' })
  const dispatch = useDispatch()
  const current = useSelector(selectServer)

  async function save({ server }) {
    await checkServer(server)
    navigation.goBack()
    await dispatch(switchServer(server))
  }

  return (
    <Screen title={t('title')} outage={false}>
      <Text tone="muted">{t('intro')}</Text>
      <Form
        schema={schema}
        initialValues={{ server: current ?? '' }}
        onSubmit={save}
      >
        <Field
          name="server"
          label={t('label')}
          inputMode="url"
          placeholder="https://wifi.example.com"
        />
        <SubmitButton label={t('save')} />
      </Form>
    </Screen>
  )
}
