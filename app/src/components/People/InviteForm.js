import { useTranslation } from 'react-i18next'
import { inviteRequest } from '#protocol/people.js'
import * as api from 'api'
import { Field, Form, SubmitButton } from 'components/Form'
import { Card } from 'components/ui'
import useNameFirst from './useNameFirst'

export default function InviteForm({ networkId, disabled, onInvited }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'people.invite' })
  const { hasName, dialog } = useNameFirst()

  async function invite({ email }, { resetForm }) {
    if (!(await hasName())) return
    const row = await api.people.invite(networkId, email)
    resetForm()
    onInvited(row)
  }

  return (
    <Card>
      <Form
        guard
        schema={inviteRequest}
        initialValues={{ email: '' }}
        onSubmit={invite}
      >
        <Field
          name="email"
          label={t('email')}
          hint={t('hint')}
          inputMode="email"
          autoComplete="off"
        />
        <SubmitButton label={t('button')} disabled={disabled} />
      </Form>
      {dialog}
    </Card>
  )
}
