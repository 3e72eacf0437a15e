import { t } from 'i18next'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { View } from 'react-native'
import { Button, Icon, Spinner, Touchable } from 'components/ui'
import { RADII, makeStyles } from 'theme'
import { pauseAction, useRestingPress } from './usePause'

const useStyles = makeStyles((colors) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    alignSelf: 'stretch'
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outline
  },
  paused: { backgroundColor: colors.primary, borderColor: colors.primary }
}))

/** The round button on a row: Pause, Resume or Let in, in one tap. */
export default function PauseButton({ device, busy, disabled, onPress }) {
  const styles = useStyles()
  const [resting, press] = useRestingPress(onPress)
  const action = pauseAction(device)
  const props = {
    'aria-label': t('control.named', {
      action: t(`control.${action}`),
      name: device.name
    }),
    disabled: disabled || busy || resting,
    dim: disabled,
    onPress: press
  }
  if (action === 'letIn' && !busy)
    return <Button variant="link" label={t('control.letIn')} {...props} />
  return (
    <Touchable filled style={styles.target} {...props}>
      {busy ? (
        <Spinner aria-hidden />
      ) : (
        <View style={[styles.disc, device.paused && styles.paused]}>
          <Icon
            as={device.paused ? Play : Pause}
            tone={device.paused ? 'onFill' : 'neutral'}
            size={14}
            solid
          />
        </View>
      )}
    </Touchable>
  )
}
