import { t } from 'i18next'
import { showBanner, showError } from 'components/ui'
import { shareText } from 'platform/share'

/** Opens the share sheet. Where there is none it copies the text, and says so. */
export async function offerText({ title, text }) {
  try {
    if ((await shareText({ title, text })) !== 'copied') return
    const message = t('share.sharedByCopy')
    showBanner({ id: 'copied', tone: 'success', message, brief: true })
  } catch (error) {
    showError(error)
  }
}
