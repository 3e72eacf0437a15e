import { Text } from 'components/ui'
import Page from 'layouts/Page'

export default function DevicesTab() {
  return (
    <Page>
      <Text>Devices</Text>
    </Page>
  )
}
