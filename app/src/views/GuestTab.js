import { Text } from 'components/ui'
import Page from 'layouts/Page'

export default function GuestTab() {
  return (
    <Page>
      <Text>Guest</Text>
    </Page>
  )
}
