import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { createElement, type ReactElement } from "react"

import { App } from "./app"
import { deviceServices } from "./services/device/device-services"
import { enableForegroundAlerts } from "./services/device/notifier"
import { deletePngFiles } from "./services/device/png-files"

function PhoneApp(): ReactElement {
  return createElement(App, { services: deviceServices })
}

void preventAutoHideAsync()
enableForegroundAlerts()
deletePngFiles()
registerRootComponent(PhoneApp)
