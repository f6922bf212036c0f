type Listener = (event: { url: string }) => void

const listeners = new Set<Listener>()
let lastUrl: string | null = null

/** Replaces expo-linking, and keeps the last link as the native module does. */
export const expoLinking = {
	createURL: (path: string) => `ransel://${path}`,
	openURL: jest.fn(async () => true),
	openSettings: jest.fn(async () => {}),
	getLinkingURL: () => lastUrl,
	clearInitialURL() {
		lastUrl = null
	},
	addEventListener(_type: "url", listener: Listener) {
		listeners.add(listener)
		return { remove: () => listeners.delete(listener) }
	},
}

/** Opens `url` in the running app, or in the next one that starts. */
export function receiveLink(url: string) {
	lastUrl = url
	for (const listener of listeners) listener({ url })
}
