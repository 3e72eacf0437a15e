import { useFormikContext } from 'formik'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { Field } from 'components/Form'
import { IconButton } from 'components/ui'
import { suggestPassword } from './suggestions'

export default function GuestFields({ hint, readOnly }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guest' })
  const { setFieldValue } = useFormikContext()
  return (
    <>
      <Field
        name="ssid"
        label={t('name')}
        autoComplete="off"
        readOnly={readOnly}
      />
      <Field
        name="password"
        label={t('password')}
        hint={hint}
        autoComplete="off"
        readOnly={readOnly}
      >
        <IconButton
          icon={RefreshCw}
          size={20}
          label={t('newPassword')}
          disabled={readOnly}
          onPress={() => setFieldValue('password', suggestPassword())}
        />
      </Field>
    </>
  )
}
