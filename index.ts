import { registerRootComponent } from "expo"
import { createElement } from "react"
import { createDeviceServices } from "@/services/device/deviceServices"
import { defineBackgroundTask } from "@/services/notifications/backgroundTask"
import { App } from "./App"

const apiUrl = process.env.EXPO_PUBLIC_API_URL
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when the app was bundled.")

const services = createDeviceServices({
	apiUrl,
	loadBundledRegister: async () => (await import("@/assets/register.json")).default,
})

defineBackgroundTask(services)
registerRootComponent(() => createElement(App, { services }))
