import { useTranslation } from 'react-i18next'
import CheckProgress from 'components/Check/CheckProgress'
import CheckResult from 'components/Check/CheckResult'
import MeshQualityList from 'components/Check/MeshQualityList'
import { Card, Loaded, Row, Section, Skeleton } from 'components/ui'
import { formatLatency } from 'format/checks'
import { formatBytes, formatMbps } from 'format/units'
import Screen from 'layouts/Screen'
import { isOver, useCheck } from 'store/checks'

function Facts({ title, note, facts }) {
  return (
    <Section title={title} note={note}>
      <Card list>
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Row key={name} title={name} value={value} />
          ))}
      </Card>
    </Section>
  )
}

function Measurements({ check }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'check' })
  const ms = (value) =>
    value !== null && t('inMs', { value: formatLatency(value) })
  const household =
    check.householdDownMbps + check.householdUpMbps >= 0.1 &&
    t('detail.both', {
      down: formatMbps(check.householdDownMbps),
      up: formatMbps(check.householdUpMbps)
    })
  const notes = [
    household && t('detail.householdNote'),
    check.medianDownMbps && t('usual.note')
  ]
  return (
    <>
      <Facts
        title={t('latency')}
        note={t('detail.loadNote')}
        facts={[
          [t('detail.idle'), ms(check.latencyMs)],
          [t('detail.downloading'), ms(check.loadedDownMs)],
          [t('detail.uploading'), ms(check.loadedUpMs)]
        ]}
      />
      <Facts
        title={t('detail.about')}
        note={notes.filter(Boolean).join(' ')}
        facts={[
          [
            t('detail.started'),
            t(check.nightly ? 'detail.nightly' : 'detail.byHand')
          ],
          [t('server.title'), check.server],
          [t('detail.data'), formatBytes(check.bytes)],
          [t('detail.household'), household]
        ]}
      />
    </>
  )
}

export default function CheckDetail({ route }) {
  const { t } = useTranslation()
  const query = useCheck(route.params.networkId, route.params.checkId)
  return (
    <Screen title={t('check.detail.title')}>
      <Loaded query={query} skeleton={<Skeleton height={280} />}>
        {(check) => (
          <>
            <Card>
              {isOver(check) ? (
                <CheckResult check={check} />
              ) : (
                <CheckProgress checkId={check.id} />
              )}
            </Card>
            <MeshQualityList check={check} />
            {check.status === 'done' && <Measurements check={check} />}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
