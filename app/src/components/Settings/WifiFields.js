import { useTranslation } from 'react-i18next'
import { Field } from 'components/Form'

/** The main network's name and password, inside a Form. */
export default function WifiFields({ passwordHint, readOnly }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'share.wifi' })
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
        hint={passwordHint}
        autoComplete="off"
        readOnly={readOnly}
        secret
      />
    </>
  )
}
