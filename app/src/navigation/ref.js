import {
  CommonActions,
  createNavigationContainerRef
} from '@react-navigation/native'

/** For navigating from outside a screen, as a banner's action does. */
export const navigationRef = createNavigationContainerRef()

export function navigate(name, params) {
  if (navigationRef.isReady())
    navigationRef.navigate(name, params, { pop: true })
}

/** Closes every screen about this network, and says whether there was one. */
export function leaveNetwork(networkId) {
  const state = navigationRef.isReady() && navigationRef.getRootState()
  if (!state) return false
  const routes = state.routes.filter(
    ({ params }, index) => index === 0 || params?.networkId !== networkId
  )
  if (routes.length === state.routes.length) return false
  const reset = CommonActions.reset({
    ...state,
    routes,
    index: routes.length - 1
  })
  navigationRef.dispatch({ ...reset, forced: true })
  return true
}
