import { getLanguage } from "@/lib/languages"
import { readAppCatalog } from "@/test/locales/catalogs"
import { goOffline, goOnline, openScreen, restartApp } from "./support/app"
import { expect, test } from "./support/fixtures"
import { createUser, getData } from "./support/users"

function getLanguageRowName(code: string) {
	return `${readAppCatalog(code)["settings.language"]} ${getLanguage(code).name}`
}

test("Arabic selected offline survives a restart, and Bokmål restores the direction", async ({
	openApp,
}) => {
	const user = await createUser("Kari Hansen")
	const page = await openApp(user)
	await goOffline(page)
	await openScreen(page, "More")
	await page.getByRole("button", { name: getLanguageRowName("nb") }).click()
	await page.getByRole("radio", { name: "العربية" }).click()
	await expect(page.locator("html")).toHaveAttribute("dir", "rtl")

	await restartApp(page)
	await expect(page.locator("html")).toHaveAttribute("dir", "rtl")
	await goOnline(page)
	await expect.poll(() => getData(user.api.GET("/me"))).toMatchObject({ locale: "ar" })

	await openScreen(page, "More")
	await page.getByRole("button", { name: getLanguageRowName("ar") }).click()
	await page.getByRole("radio", { name: "Norsk bokmål" }).click()
	await expect(page.locator("html")).toHaveAttribute("dir", "ltr")
})
