import { createContext, useContext } from 'react'

export const DeviceContext = createContext(null)

/** The camera, GPS and the rest, as the entry point handed them to <App>. */
export const useDevice = () => useContext(DeviceContext)
