import { useTranslation } from 'react-i18next'
import { Field } from 'components/Form'

/**
 * A network's name and password, inside a Form. `keyPrefix` holds their labels,
 * and other props go to the password's Field.
 */
export default function WifiFields({
  keyPrefix = 'share.wifi',
  readOnly,
  returnSubmits = true,
  ...password
}) {
  const { t } = useTranslation(undefined, { keyPrefix })
  const both = {
    autoComplete: 'off',
    readOnly,
    ...(!returnSubmits && { onSubmitEditing: undefined })
  }
  return (
    <>
      <Field name="ssid" label={t('name')} {...both} />
      <Field
        name="password"
        label={t('password')}
        secret
        // On other keyboards, iOS turns ' and -- into characters outside ASCII.
        keyboardType="ascii-capable"
        {...both}
        {...password}
      />
    </>
  )
}
