import type { Page } from "@playwright/test"
import { getDirection } from "@/lib/languages"
import { API_URL } from "@/test/e2e/support/addresses"
import { goOffline, openScreen, restartApp } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureStableFrame } from "@/test/e2e/support/screenshots"
import { getData, getUser, type TestUser } from "@/test/e2e/support/users"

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

for (const code of ["se", "de", "ta", "ti", "ar"]) {
	test(`main screens in ${code}`, async ({ openApp }) => {
		const user = await getUser("Ingrid Solheim")
		const { entities } = await getData(user.api.GET("/sync"))
		const event = entities.find(
			(entity) => entity.type === "event" && entity.place === "Solbakkjordet",
		)!
		const schoolClass = entities.find(
			(entity) => entity.type === "class" && entity.label.startsWith("3A"),
		)!
		const conversation = entities.find(
			(entity) => entity.type === "conversation" && entity.classId === schoolClass.id,
		)!
		const page = await openApp(user)
		await page.setViewportSize({ width: 320, height: 900 })
		await selectLanguage(page, user, code)

		async function captureScreen(name: string, demoText: string) {
			await expect(page.getByText(demoText).filter({ visible: true }).first()).toBeVisible()
			await expect(page.getByRole("progressbar")).toHaveCount(0)
			await captureStableFrame(page, `screenshots/languages/${name}-${code}-320.png`)
		}

		await captureScreen("home", "Foreldremøte")
		await openScreen(page, "EventDetail", { eventId: event.id })
		await captureScreen("event", "Solbakkjordet")
		await openScreen(page, "ClassList", { classId: schoolClass.id })
		await captureScreen("class-list", "Áilu")
		// Offline, so that the demo conversation stays unread.
		await goOffline(page)
		await openScreen(page, "Conversation", { conversationId: conversation.id })
		await captureScreen("thread", "blå vott")
	})
}
