import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card, Chips, Loaded, Section, Skeleton } from 'components/ui'
import { usageResource } from 'store/devices'
import { useResource } from 'store/useResource'
import UsageChart, { CHART_HEIGHT } from './UsageChart'

const RANGES = ['24h', '7d']

/** The usage of a network, or of one device, over a range that the user picks. */
export function useUsage(networkId, deviceId) {
  const [range, setRange] = useState(RANGES[0])
  return {
    ...useResource(usageResource, { networkId, deviceId, range }),
    range,
    setRange
  }
}

export default function UsageSection({ usage, title, timeZone }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'usage' })
  const { range, setRange } = usage
  const options = RANGES.map((value) => ({
    value,
    label: t(`ranges.${value}`)
  }))
  return (
    <Section
      title={title}
      action={
        <Chips
          label={t('range')}
          options={options}
          value={range}
          onChange={setRange}
        />
      }
    >
      <Card>
        <Loaded
          query={usage}
          skeleton={<Skeleton height={CHART_HEIGHT + 106} />}
        >
          {(data) => (
            <UsageChart
              key={range}
              usage={data}
              range={range}
              timeZone={timeZone}
            />
          )}
        </Loaded>
      </Card>
    </Section>
  )
}
