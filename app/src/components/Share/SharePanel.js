import Share2 from 'lucide-react-native/icons/share-2'
import { useTranslation } from 'react-i18next'
import {
  Button,
  Card,
  Text,
  VStack,
  showBanner,
  showError
} from 'components/ui'
import { shareText } from 'platform/share'
import CopyRow from './CopyRow'
import QrCode from './QrCode'

/**
 * Three ways to pass a secret on: `code` as a QR code over its `caption`,
 * `fields` (`{label, value}`) to read or copy, and `text` for the share sheet.
 */
export default function SharePanel({
  title,
  code,
  caption,
  text,
  fields = []
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'share' })

  async function share() {
    if ((await shareText({ title, text })) === 'copied')
      showBanner({
        id: 'copied',
        tone: 'success',
        message: t('sharedByCopy'),
        brief: true
      })
  }

  return (
    <VStack space="lg">
      <Card list>
        <VStack space="sm" p="$4">
          <QrCode value={code} label={t('code', { title })} />
          {caption ? (
            <Text variant="small" tone="muted" center>
              {caption}
            </Text>
          ) : null}
        </VStack>
        {fields.map((field) => (
          <CopyRow key={field.label} {...field} />
        ))}
      </Card>
      <Button
        icon={Share2}
        label={t('share')}
        onPress={() => share().catch(showError)}
      />
    </VStack>
  )
}
