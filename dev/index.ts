import { registerRootComponent } from "expo"
import { maybeCompleteAuthSession } from "expo-web-browser"
import { createElement } from "react"
import { Platform } from "react-native"
import { App } from "@/App"
import { createDeviceServices } from "@/services/device/deviceServices"
import { defineBackgroundTask } from "@/services/notifications/backgroundTask"
import { getDevApiUrl } from "./apiUrl"
import "./browser.css"
import { preserveCoveredScreenLayout } from "./browserScreenLayout"
import { browserServices } from "./browserServices"
import { createScriptedPushGateway } from "./scriptedPushGateway"
import { exposeTestControls } from "./testControls"

const isBrowser = Platform.OS === "web"

// Safari lacks these, and React Native has them.
globalThis.requestIdleCallback ??= (callback) => window.setTimeout(callback)
globalThis.cancelIdleCallback ??= clearTimeout

if (isBrowser) preserveCoveredScreenLayout()

const services = {
	// The register then comes from the dev server.
	...createDeviceServices({ apiUrl: getDevApiUrl(), loadBundledRegister: async () => [] }),
	...(isBrowser && browserServices),
	...(!!process.env.EXPO_PUBLIC_PUSH_SCRIPT && { createPushGateway: createScriptedPushGateway }),
}

// The sign-in popup loads this file too, and must not open the database that its opener holds.
const isSignInPopup =
	isBrowser && window.opener !== null && maybeCompleteAuthSession().type === "success"

if (!isSignInPopup) {
	exposeTestControls(services)
	defineBackgroundTask(services)
	registerRootComponent(() => createElement(App, { services }))
}
