import type { Page } from "@playwright/test"
import type { RootStackParamList, TabParamList } from "@/types/navigation"
import { API_URL } from "./addresses"

type ParamList = RootStackParamList & TabParamList

export async function waitForApp(page: Page) {
	await page.waitForFunction(() => globalThis.testControls?.isReady())
}

/** Opens a screen, or a tab while the tabs are showing. */
export async function openScreen<Name extends keyof ParamList>(
	page: Page,
	name: Name,
	params?: ParamList[Name],
) {
	const route: { name: string; params?: object } = { name, params }
	await page.evaluate(
		({ name, params }) => globalThis.testControls?.openScreen(name, params),
		route,
	)
}

/** Starts the app again on Home, with what it has stored. Works after `goOffline` too. */
export async function restartApp(page: Page) {
	await page.evaluate(() => globalThis.testControls?.waitForDatabase())
	await page.goto("/")
	await waitForApp(page)
}

interface Network {
	isOffline: boolean
	socketClosers: (() => Promise<unknown>)[]
}

const networks = new WeakMap<Page, Network>()
const API_PATTERN = `${API_URL}/**`

/** Passes the page's sockets through a proxy that `goOffline` can cut. */
export async function routeSockets(page: Page) {
	const network: Network = { isOffline: false, socketClosers: [] }
	networks.set(page, network)
	await page.routeWebSocket(/\/ws\?/, (socket) => {
		if (network.isOffline) return socket.close()
		const serverSocket = socket.connectToServer()
		network.socketClosers.push(() => Promise.all([socket.close(), serverSocket.close()]))
	})
}

/** Cuts the page off from the API. Unlike `context.setOffline`, the bundle can still be loaded. */
export async function goOffline(page: Page) {
	const network = networks.get(page)!
	network.isOffline = true
	await page.route(API_PATTERN, (route) => route.abort("internetdisconnected"))
	await Promise.all(network.socketClosers.splice(0).map((closeSocket) => closeSocket()))
}

export async function goOnline(page: Page) {
	networks.get(page)!.isOffline = false
	await page.unroute(API_PATTERN)
}
