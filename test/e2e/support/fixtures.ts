import { test as base, expect, type BrowserContext, type Page } from "@playwright/test"
import { API_URL } from "./addresses"
import { routeSockets, waitForApp } from "./app"
import type { TestUser } from "./users"

interface Fixtures {
	/** Opens the app in a browser context of its own: signed in and synced, or signed out. */
	openApp: (user?: TestUser) => Promise<Page>
}

export const test = base.extend<Fixtures>({
	openApp: async ({ browser }, provide) => {
		const contexts: BrowserContext[] = []
		const pageErrors: Error[] = []

		await provide(async (user) => {
			const context = await browser.newContext()
			contexts.push(context)
			context.on("weberror", (webError) => pageErrors.push(webError.error()))
			await context.addInitScript((apiUrl) => (globalThis.testApiUrl = apiUrl), API_URL)

			const page = await context.newPage()
			await routeSockets(page)
			await page.goto("/")
			if (user) {
				await page.evaluate((token) => globalThis.testControls?.signInWithToken(token), user.token)
				await waitForApp(page)
			}
			return page
		})

		await Promise.all(contexts.map((context) => context.close()))
		expect(pageErrors).toEqual([])
	},
})

export { expect }
