import { randomUUID } from "node:crypto"
import type { Page } from "@playwright/test"
import en from "@/locales/en.json"
import nb from "@/locales/nb.json"
import { goOffline, goOnline, restartApp } from "./support/app"
import { getVisibleText } from "./support/children"
import { expect, test } from "./support/fixtures"
import { openProviderPage, submitLogin } from "./support/signIn"
import { createTwoFamilies, createUser, getData } from "./support/users"

async function selectEnglish(page: Page) {
	await page.getByRole("button", { name: "Norsk bokmål" }).click()
	await page.getByRole("radio", { name: "English" }).click()
	await expect(page.getByRole("button", { name: en.session.signIn })).toBeVisible()
}

test("signs in through the identity provider", async ({ openApp }) => {
	const page = await openApp()

	const popup = await openProviderPage(page, "Vipps")
	await popup.getByRole("button", { name: /Ingrid Solheim/ }).click()

	await expect(page.getByRole("tab", { name: nb.tabs.home, selected: true })).toBeVisible()
})

test(
	"a new user who skips Add child gets Home's empty state",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const page = await openApp()
		await submitLogin(await openProviderPage(page, "BankID"), `Kristin ${randomUUID()}`)

		await expect(page.getByLabel(nb.profile.firstName)).toHaveValue("Kristin")
		await expect(page.getByLabel(nb.profile.address)).toBeEmpty()
		await page.getByLabel(nb.profile.phone).fill("480 00 917")
		await page.getByRole("button", { name: nb.profile.completeSetup }).click()
		await page.getByRole("button", { name: "Hopp over" }).click()

		await expect(page.getByRole("tab", { name: nb.tabs.home, selected: true })).toBeVisible()
		await expect(page.getByRole("button", { name: "Legg til barn" })).toBeVisible()
	},
)

test("a sign-in that was cancelled at the provider can be retried", async ({ openApp }) => {
	const page = await openApp()
	const providerPage = await openProviderPage(page, "BankID")
	await providerPage.getByRole("button", { name: "Cancel" }).click()
	await expect(page.getByText(nb.session.signInFailed)).toBeVisible()

	await submitLogin(await openProviderPage(page, "Vipps"), "Ingrid Solheim")

	await expect(page.getByRole("tab", { name: nb.tabs.home })).toBeVisible()
})

test("the language selected before sign-in survives a restart", async ({ openApp }) => {
	const page = await openApp()
	await selectEnglish(page)

	await page.reload()

	await expect(page.getByRole("button", { name: en.session.signIn })).toBeVisible()
})

test("the language selected before sign-in becomes the account's", async ({ openApp }) => {
	const user = await createUser("Kari Hansen", { locale: "nb" })
	const page = await openApp()
	await selectEnglish(page)

	await submitLogin(await openProviderPage(page, "Vipps"), user.profile.verifiedName)

	await expect.poll(() => getData(user.api.GET("/me"))).toMatchObject({ locale: "en" })
	await expect(page.getByRole("tab", { name: en.tabs.home })).toBeVisible()
})

test("starts signed in without a connection, and reconnects by itself", async ({ openApp }) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)

	await goOffline(page)
	await restartApp(page)
	await expect(getVisibleText(page, nb.sync.offlineMessage)).toBeVisible()

	await goOnline(page)
	await expect(getVisibleText(page, nb.sync.offlineMessage)).toBeHidden()
})

test("returns to sign-in when the session is revoked", async ({ openApp }) => {
	const user = await createUser("Kari Hansen")
	const page = await openApp(user)

	await user.api.DELETE("/auth/session")

	await expect(page.getByRole("button", { name: /Logg inn/ })).toBeVisible()
})
