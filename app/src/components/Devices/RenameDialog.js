import { useTranslation } from 'react-i18next'
import * as z from 'zod/mini'
import * as fields from '#protocol/fields.js'
import { Field, Form, SubmitButton } from 'components/Form'
import { Button, Dialog } from 'components/ui'

const schema = z.object({ name: fields.name })

export default function RenameDialog({ name, onSave, onClose }) {
  const { t } = useTranslation()
  return (
    <Dialog title={t('devices.detail.rename')} onClose={onClose}>
      <Form
        schema={schema}
        initialValues={{ name }}
        onSubmit={(values) => onSave(values).then(onClose)}
      >
        <Field
          name="name"
          label={t('devices.detail.name')}
          autoCapitalize="sentences"
          autoFocus
          selectTextOnFocus
        />
        <SubmitButton label={t('common.save')} />
      </Form>
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
