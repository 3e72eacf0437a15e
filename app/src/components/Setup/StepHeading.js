import { IconCircle, Text, VStack } from 'components/ui'

export default function StepHeading({ icon, tone = 'accent', title, intro }) {
  return (
    <VStack space="sm" alignItems="center" pt="$4" pb="$2">
      <IconCircle icon={icon} tone={tone} size={64} />
      <Text variant="title" level={2} center>
        {title}
      </Text>
      <Text tone="muted" center>
        {intro}
      </Text>
    </VStack>
  )
}
