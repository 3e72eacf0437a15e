import { useFormikContext } from 'formik'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import WifiFields from 'components/Settings/WifiFields'
import { IconButton } from 'components/ui'
import { suggestPassword } from './suggestions'

export default function GuestFields({ readOnly, ...props }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'guest' })
  const { setFieldValue } = useFormikContext()
  return (
    <WifiFields keyPrefix="guest" secret={false} readOnly={readOnly} {...props}>
      <IconButton
        icon={RefreshCw}
        size={20}
        label={t('newPassword')}
        disabled={readOnly}
        onPress={() => setFieldValue('password', suggestPassword())}
      />
    </WifiFields>
  )
}
