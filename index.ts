import { registerRootComponent } from "expo"
import { createElement } from "react"
import { readJsonAsset } from "@/lib/jsonAssets"
import { createDeviceServices } from "@/services/device/deviceServices"
import { defineBackgroundTask } from "@/services/notifications/backgroundTask"
import { App } from "./App"
import registerAssetId from "./assets/register.txt"

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled.")

const services = createDeviceServices({
	apiUrl,
	loadBundledRegister: () => readJsonAsset(registerAssetId),
})

defineBackgroundTask(services)
registerRootComponent(() => createElement(App, { services }))
