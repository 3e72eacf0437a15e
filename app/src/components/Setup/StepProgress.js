import { useTranslation } from 'react-i18next'
import { Box, HStack } from 'components/ui'
import { stepsOf } from 'setup/machine'

export default function StepProgress({ state }) {
  const { t } = useTranslation()
  const steps = stepsOf(state)
  const reached = steps.indexOf(state.step) + 1
  return (
    <HStack
      space="xs"
      role="progressbar"
      accessible
      aria-label={t('setup.progress', { step: reached, count: steps.length })}
    >
      {steps.map((step, index) => (
        <Box
          key={step}
          flex={1}
          h="$1"
          rounded="$full"
          bg={index < reached ? '$underline' : '$border'}
        />
      ))}
    </HStack>
  )
}
