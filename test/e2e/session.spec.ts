import nb from "@/locales/nb.json"
import { goOffline, goOnline, restartApp } from "./support/app"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies, createUser } from "./support/users"

test("signs in through the identity provider", async ({ openApp }) => {
	const page = await openApp()

	const popupPromise = page.waitForEvent("popup")
	await page.getByRole("button", { name: /Logg inn/ }).click()
	const popup = await popupPromise
	await popup.getByRole("link", { name: /Vipps/ }).click()
	await popup.getByRole("button", { name: /Ingrid Solheim/ }).click()

	await expect(page.getByRole("tab", { name: nb.tabs.home, selected: true })).toBeVisible()
})

test("starts signed in without a connection, and reconnects by itself", async ({ openApp }) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)

	await goOffline(page)
	await restartApp(page)
	await expect(page.getByText(nb.sync.offlineMessage)).toBeVisible()

	await goOnline(page)
	await expect(page.getByText(nb.sync.offlineMessage)).toBeHidden()
})

test("returns to sign-in when the session is revoked", async ({ openApp }) => {
	const user = await createUser("Kari Hansen")
	const page = await openApp(user)

	await user.api.DELETE("/auth/session")

	await expect(page.getByRole("button", { name: /Logg inn/ })).toBeVisible()
})
