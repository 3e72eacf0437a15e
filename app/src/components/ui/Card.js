import { Children, Fragment } from 'react'
import { View } from 'react-native'
import { GUTTER, RADII, makeStyles } from 'theme'
import Touchable from './Touchable'

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.lg,
    overflow: 'hidden'
  },
  padded: { padding: GUTTER, gap: 12 },
  divider: { height: 1, backgroundColor: colors.border }
}))

/** A padded surface. With `list` it holds rows from edge to edge, with lines between. */
export default function Card({ list, style, children, ...props }) {
  const styles = useStyles()
  const Frame = props.onPress ? Touchable : View
  return (
    <Frame style={[styles.card, !list && styles.padded, style]} {...props}>
      {list
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <View style={styles.divider} />}
              {child}
            </Fragment>
          ))
        : children}
    </Frame>
  )
}
