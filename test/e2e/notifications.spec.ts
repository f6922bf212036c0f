import type { Page } from "@playwright/test"
import { openScreen, restartApp } from "./support/app"
import { createEvent } from "./support/events"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

const HOUR_MS = 3_600_000

function listShownTitles(page: Page) {
	return page.evaluate(() =>
		globalThis.testControls?.listShownNotifications().map(({ title }) => title),
	)
}

function tapNotification(page: Page, id: string) {
	return page.evaluate((id) => globalThis.testControls?.tapNotification(id), id)
}

test(
	"a 1-hour reminder fires 1 hour before the event starts",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, per, classId } = await createTwoFamilies()
		const start = Date.now() + 2 * HOUR_MS
		const event = await createEvent(per, classId, {
			start: new Date(start).toISOString(),
			end: new Date(start + HOUR_MS).toISOString(),
		})
		const page = await openApp(kari)
		await page.clock.install()
		await openScreen(page, "EventDetail", { eventId: event.id })

		await page.getByRole("button", { name: /Ingen påminnelse/ }).click()
		await page.getByRole("radio", { name: /1 time før/ }).click()
		await expect(page.getByText("Påminnelse 1 time før")).toBeVisible()
		await restartApp(page)
		await expect
			.poll(() => page.evaluate(() => globalThis.testControls?.listScheduledNotifications()))
			.toHaveLength(1)

		await page.clock.pauseAt(start - HOUR_MS - 1000)
		expect(await listShownTitles(page)).toEqual([])
		await page.clock.runFor(2000)
		expect(await listShownTitles(page)).toEqual(["Akedag"])

		await page.clock.resume()
		await tapNotification(page, `reminder:${event.id}`)
		await expect(page.getByRole("heading", { name: "Akedag" })).toBeVisible()
	},
)

test("an invitation is notified, and is read once it is opened from the bell", async ({
	openApp,
}) => {
	const { kari, per, classId } = await createTwoFamilies()
	await kari.api.POST("/notifications/read", { body: {} })
	await createEvent(per, classId, { title: "Dugnad" })
	const page = await openApp(kari)
	await page.getByRole("button", { name: "Varsler, 1 ny" }).click()
	await expect(page.getByText("1 ulest")).toBeVisible()

	await createEvent(per, classId)

	await expect(page.getByText("2 uleste")).toBeVisible()
	expect(await listShownTitles(page)).toEqual([expect.stringMatching(/^Per .* inviterer$/)])

	await page.getByRole("button", { name: /Ulest, Per .* Akedag/ }).click()
	await expect(page.getByRole("heading", { name: "Akedag" })).toBeVisible()
	await page.getByRole("button", { name: "Tilbake" }).click()

	await expect(page.getByText("1 ulest")).toBeVisible()
	expect(await listShownTitles(page)).toEqual([])
})
