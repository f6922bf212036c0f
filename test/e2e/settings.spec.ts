import { readFile } from "node:fs/promises"
import en from "@/locales/en.json"
import nb from "@/locales/nb.json"
import { goOffline, goOnline, openScreen } from "./support/app"
import { getVisibleText } from "./support/children"
import { expect, test } from "./support/fixtures"
import { openPopup, openProviderPage, submitLogin } from "./support/signIn"
import { createTwoFamilies, createUser, getData, getUser } from "./support/users"

const DARK_FOREGROUND = "rgb(241, 243, 252)"

test("theme and language apply offline, and are saved on reconnect", async ({ openApp }) => {
	const user = await createUser("Kari Hansen")
	const page = await openApp(user)
	await openScreen(page, "More")
	await goOffline(page)

	await page.getByRole("button", { name: nb.settings.theme }).click()
	await page.getByRole("radio", { name: nb.settings.themes.dark }).click()
	await page.getByRole("button", { name: nb.settings.language }).click()
	await page.getByRole("radio", { name: "English" }).click()
	await expect(page.getByRole("heading", { name: en.settings.title })).toHaveCSS(
		"color",
		DARK_FOREGROUND,
	)

	await goOnline(page)
	await expect
		.poll(() => getData(user.api.GET("/me")))
		.toMatchObject({ theme: "dark", locale: "en" })
})

test("an edited name shows on the More tab", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await openScreen(page, "More")
	await page.getByRole("button", { name: "Kari Hansen Kontaktinfo" }).click()

	await page.getByLabel(nb.profile.lastName).fill("Lie Hansen")
	await page.getByRole("button", { name: nb.common.save }).click()

	await expect(page.getByRole("button", { name: "Kari Lie Hansen Kontaktinfo" })).toBeVisible()
})

test("a linked provider opens the same account", async ({ openApp }) => {
	const user = await createUser("Kari Hansen")
	const page = await openApp(user)
	await openScreen(page, "Account")

	const providerPage = await openPopup(page.getByRole("button", { name: "Koble til BankID" }))
	await submitLogin(providerPage, user.profile.verifiedName)
	await expect(page.getByText(nb.account.linked)).toHaveCount(2)

	const secondPage = await openApp()
	await submitLogin(await openProviderPage(secondPage, "BankID"), user.profile.verifiedName)
	await secondPage.getByRole("tab", { name: nb.tabs.more }).click()
	await expect(getVisibleText(secondPage, "Kari Hansen")).toBeVisible()
})

test("signing out another device returns it to sign-in", async ({ openApp }) => {
	const user = await createUser("Kari Hansen")
	const otherPage = await openApp(await getUser(user.profile.verifiedName))
	const page = await openApp(user)
	await openScreen(page, "Account")
	const signOutButton = page.getByRole("button", { name: /^Logg ut / })

	await signOutButton.click()
	await page.getByRole("button", { name: nb.session.signOutConfirm }).click()

	await expect(otherPage.getByRole("button", { name: nb.session.signIn })).toBeVisible()
	await expect(signOutButton).toBeHidden()
})

test("the export is a zip file with data.json", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await openScreen(page, "Account")

	const downloadPromise = page.waitForEvent("download")
	await page.getByRole("button", { name: nb.account.export }).click()
	const download = await downloadPromise

	expect(download.suggestedFilename()).toMatch(/^ransel-[\d-]{10}\.zip$/)
	expect(await readFile(await download.path(), "latin1")).toMatch(/^PK.*data\.json/s)
})

test("a deleted account leaves the device and the other family's class list", async ({
	openApp,
}) => {
	const { kari, per } = await createTwoFamilies()
	const otherPage = await openApp(per)
	await openScreen(otherPage, "ClassList")
	await expect(otherPage.getByText("Nora Hansen")).toBeVisible()
	const page = await openApp(kari)
	await openScreen(page, "Account")

	await page.getByRole("button", { name: nb.account.deletion.title }).click()
	await expect(page.getByText("Nora, som ikke har andre foresatte")).toBeVisible()
	await page.getByRole("button", { name: nb.account.deletion.action }).click()
	await page.getByRole("button", { name: nb.account.deletion.confirm }).click()

	await expect(page.getByText(nb.account.deletion.done)).toBeVisible()
	await expect(page.getByRole("button", { name: nb.session.signIn })).toBeVisible()
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(kari.id)
	await expect(otherPage.getByText("Nora Hansen")).toBeHidden()
})
