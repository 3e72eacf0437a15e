// One by one, since Metro would bundle every component that the package's root names.
export { Box } from '@gluestack-ui/themed/build/components/Box'
export { HStack } from '@gluestack-ui/themed/build/components/HStack'
export { Input, InputField } from '@gluestack-ui/themed/build/components/Input'
export { Switch } from '@gluestack-ui/themed/build/components/Switch'
export { VStack } from '@gluestack-ui/themed/build/components/VStack'
