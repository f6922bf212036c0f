import { goOffline, openScreen, restartApp } from "./support/app"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test(
	"a child that is hidden disappears from another parent's search",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, per, nora } = await createTwoFamilies()
		const [ownPage, otherPage] = await Promise.all([openApp(kari), openApp(per)])
		await openScreen(otherPage, "Search")
		await otherPage.getByRole("searchbox").fill("Nora")
		await expect(otherPage.getByRole("button", { name: "Nora Hansen" })).toBeVisible()

		await openScreen(ownPage, "ChildDetail", { childId: nora.childId })
		await ownPage.getByRole("switch", { name: /Skjul/ }).click()

		await expect(otherPage.getByRole("heading", { name: "Ingen treff" })).toBeVisible()
		await goOffline(otherPage)
		await restartApp(otherPage)
		await openScreen(otherPage, "Search", { query: "Hansen" })
		await expect(otherPage.getByRole("heading", { name: "Ingen treff" })).toBeVisible()
	},
)

test("contact details are readable after an offline restart", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	await kari.api.PATCH("/me", { body: { address: "Eksempelveien 12" } })
	const page = await openApp(per)
	await goOffline(page)
	await restartApp(page)

	await openScreen(page, "ClassList")
	await page.getByRole("button", { name: "Kari Hansen" }).click()

	await expect(page.getByText("Foresatt til Nora i 3A")).toBeVisible()
	await expect(page.getByText("Eksempelveien 12")).toBeVisible()
})

test("a conversation can be started from the class list", async ({ openApp }) => {
	const { per } = await createTwoFamilies()
	const page = await openApp(per)
	await openScreen(page, "ClassList")

	await page.getByRole("button", { name: "Kari Hansen" }).click()
	await page.getByRole("button", { name: "Melding", exact: true }).click()

	await expect(page.getByRole("button", { name: "Ring" })).toBeHidden()
	await expect(page.getByRole("heading", { name: "Kari Hansen" })).toBeVisible()
	await expect(page.getByRole("textbox", { name: "Skriv en melding" })).toBeVisible()
})
