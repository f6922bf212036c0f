import type { Page } from "@playwright/test"
import { openScreen, restartApp } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { createUser, getUser } from "@/test/e2e/support/users"
import type { NotificationPermission } from "@/types/notifications"

async function setPermission(page: Page, permission: NotificationPermission) {
	await page.evaluate((value) => localStorage.setItem("notificationPermission", value), permission)
	await restartApp(page)
}

test("permission prompt, list and settings", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await setPermission(page, "requestable")
	await expect(page.getByText("Vil du ha beskjed?")).toBeVisible()
	await captureState(page, "notifications/prompt")

	await page.getByRole("button", { name: "Slå på varsler" }).click()
	await page.getByRole("button", { name: /^Varsler/ }).click()
	await expect(page.getByText("Merk alle som lest")).toBeVisible()
	await captureState(page, "notifications/list")

	await page.getByRole("button", { name: "Varselinnstillinger" }).click()
	await expect(page.getByText("På telefonen")).toBeVisible()
	await captureState(page, "notifications/settings")
})

test("empty list, denied permission and missing e-mail address", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen", { email: null }))
	await openScreen(page, "Notifications")
	await expect(page.getByText("Ingen varsler ennå")).toBeVisible()
	await captureState(page, "notifications/empty")

	await setPermission(page, "denied")
	await openScreen(page, "NotificationSettings")
	await expect(page.getByText("Åpne innstillinger")).toBeVisible()
	await captureState(page, "notifications/settings-denied")

	await page.getByRole("switch", { name: /Daglig oppsummering/ }).scrollIntoViewIfNeeded()
	await captureState(page, "notifications/settings-email")
})

test("reminder sheet and warning", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await setPermission(page, "denied")
	await openScreen(page, "EventList")
	await page
		.getByRole("button", { name: /Akedag/ })
		.last()
		.click()
	await page.getByRole("button", { name: /Ingen påminnelse/ }).click()
	await expect(page.getByRole("radio", { name: /Velg tidspunkt/ })).toBeInViewport()
	await captureState(page, "reminders/sheet")

	await page.getByRole("radio", { name: /Velg tidspunkt/ }).click()
	await page.locator("input[type=date]").fill("2026-01-01")
	await page.getByRole("button", { name: "Lagre" }).click()
	await expect(page.getByText("Velg et tidspunkt frem i tid")).toBeVisible()
	await captureState(page, "reminders/custom-error")

	await page.getByRole("radio", { name: /1 time før/ }).click()
	await expect(page.getByText("Åpne innstillinger")).toBeVisible()
	await captureState(page, "reminders/denied")
})
