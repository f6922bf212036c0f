import type { Page } from "@playwright/test"
import { getDirection } from "@/lib/languages"
import { API_URL } from "@/test/e2e/support/addresses"
import { goOffline, openScreen, restartApp } from "@/test/e2e/support/app"
import { createEntityFinder } from "@/test/e2e/support/demoData"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureStableFrame } from "@/test/e2e/support/screenshots"
import { getUser, type TestUser } from "@/test/e2e/support/users"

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

// Chromium's own fallback can pick a Grantha font, which has only a few of the Tamil letters.
const TAMIL_FONT_CSS = `[dir="auto"]:not([style*="ionicons"], .font-extrabold), h1, input, textarea { font-family: sans-serif, "Noto Sans Tamil" !important }`

for (const code of ["se", "de", "ta", "ti", "ar"]) {
	test(`main screens in ${code}`, async ({ openApp }) => {
		const user = await getUser("Ingrid Solheim")
		const findEntity = await createEntityFinder(user)
		const eventId = findEntity("event", ({ place }) => place === "Solbakkjordet").id
		const classId = findEntity("class", ({ label }) => label === "3A").id
		const conversationId = findEntity("conversation", (entity) => entity.classId === classId).id
		const { photos } = findEntity(
			"announcement",
			(post) => post.engagement.photos.length > 1,
		).engagement
		const page = await openApp(user)
		await page.setViewportSize({ width: 320, height: 900 })
		await selectLanguage(page, user, code)
		if (code === "ta") await page.addStyleTag({ content: TAMIL_FONT_CSS })

		async function captureScreen(name: string, demoText: string) {
			await expect(page.getByText(demoText).filter({ visible: true }).first()).toBeVisible()
			// The spinner of a sync that waits for the database would cover the title.
			await page.evaluate(() => globalThis.testControls?.waitForDatabase())
			await expect(page.getByRole("progressbar")).toHaveCount(0)
			await captureStableFrame(page, `screenshots/languages/${name}-${code}-320.png`)
		}

		await captureScreen("home", "Foreldremøte")
		await openScreen(page, "EventList")
		await captureScreen("calendar", "Solbakkjordet")
		await openScreen(page, "Gallery", { photos, initialIndex: 1 })
		await page.locator("img[alt*='2']").last().waitFor()
		await captureStableFrame(page, `screenshots/languages/gallery-${code}-320.png`)
		await page.evaluate(() => globalThis.testControls?.goBack())
		await openScreen(page, "EventDetail", { eventId })
		await captureScreen("event", "Solbakkjordet")
		await openScreen(page, "ClassList", { classId })
		await captureScreen("class-list", "Áilu")
		// Offline, so that the demo conversation stays unread.
		await goOffline(page)
		await page.getByRole("status").last().waitFor()
		await openScreen(page, "Conversation", { conversationId })
		await captureScreen("thread", "blå vott")
	})
}
