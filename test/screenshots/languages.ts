import type { Page } from "@playwright/test"
import { getDirection } from "@/lib/languages"
import { API_URL } from "@/test/e2e/support/addresses"
import { goOffline, openScreen, restartApp } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureStableFrame } from "@/test/e2e/support/screenshots"
import { getData, getUser, type TestUser } from "@/test/e2e/support/users"
import type { Entity } from "@/types/entities"

/** Answers the profile update itself, so that the demo data stays unchanged. */
async function selectLanguage(page: Page, { profile }: TestUser, locale: string) {
	await page.route(`${API_URL}/me`, (route) => route.fulfill({ json: { ...profile, locale } }))
	await page.evaluate(
		(locale) =>
			globalThis.testControls?.storeWrites([{ kind: "preferences", changes: { locale } }]),
		locale,
	)
	await restartApp(page)
	await expect(page.locator("html")).toHaveAttribute("dir", getDirection(locale))
}

async function listEntities(user: TestUser, since?: string): Promise<Entity[]> {
	const page = await getData(user.api.GET("/sync", { params: { query: { since } } }))
	return [...page.entities, ...(page.hasMore ? await listEntities(user, page.cursor) : [])]
}

async function findDemoIds(user: TestUser) {
	const entities = await listEntities(user)
	const events = entities.filter((entity) => entity.type === "event")
	const messages = entities.filter((entity) => entity.type === "message")
	const conversations = entities.filter((entity) => entity.type === "conversation")
	const { conversationId } = messages.find(({ text }) => text?.includes("blå vott"))!

	return {
		eventId: events.find(({ place }) => place === "Solbakkjordet")!.id,
		classId: conversations.find(({ id }) => id === conversationId)!.classId!,
		conversationId,
	}
}

for (const code of ["se", "de", "ta", "ti", "ar"]) {
	test(`main screens in ${code}`, async ({ openApp }) => {
		const user = await getUser("Ingrid Solheim")
		const { eventId, classId, conversationId } = await findDemoIds(user)
		const page = await openApp(user)
		await page.setViewportSize({ width: 320, height: 900 })
		await selectLanguage(page, user, code)

		async function captureScreen(name: string, demoText: string) {
			await expect(page.getByText(demoText).filter({ visible: true }).first()).toBeVisible()
			// The spinner of a sync that waits for the database would cover the title.
			await page.evaluate(() => globalThis.testControls?.waitForDatabase())
			await expect(page.getByRole("progressbar")).toHaveCount(0)
			await captureStableFrame(page, `screenshots/languages/${name}-${code}-320.png`)
		}

		await captureScreen("home", "Foreldremøte")
		await openScreen(page, "EventDetail", { eventId })
		await captureScreen("event", "Solbakkjordet")
		await openScreen(page, "ClassList", { classId })
		await captureScreen("class-list", "Áilu")
		// Offline, so that the demo conversation stays unread.
		await goOffline(page)
		await openScreen(page, "Conversation", { conversationId })
		await captureScreen("thread", "blå vott")
	})
}
