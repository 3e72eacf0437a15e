/** Where a server that runs on the router itself is found, from every network. */
export const LOCAL_SERVER_NAME = 'homewifi.home.arpa'

export const localServerUrl = (port) => `http://${LOCAL_SERVER_NAME}:${port}`
