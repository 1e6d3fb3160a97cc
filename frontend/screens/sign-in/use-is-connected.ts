import { useEffect, useState } from "react"

import { useServices } from "@/providers/app-stores-provider"

export function useIsConnected(): boolean {
  const { network } = useServices()
  const [isConnected, setIsConnected] = useState(true)

  useEffect(() => {
    network.isConnected().then(setIsConnected, console.warn)
    return network.subscribe(setIsConnected)
  }, [network])

  return isConnected
}
