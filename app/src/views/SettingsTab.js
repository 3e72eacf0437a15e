import { Text } from 'components/ui'
import Page from 'layouts/Page'

export default function SettingsTab() {
  return (
    <Page>
      <Text>Settings</Text>
    </Page>
  )
}
