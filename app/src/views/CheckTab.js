import { Text } from 'components/ui'
import Page from 'layouts/Page'

export default function CheckTab() {
  return (
    <Page>
      <Text>Check</Text>
    </Page>
  )
}
