import { goOffline, goOnline, openScreen } from "./support/app"
import { getVisibleText } from "./support/children"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("a payment that is marked offline reaches the collector, and can be undone", async ({
	openApp,
}) => {
	const { kari, per } = await createTwoFamilies()
	const [collectorPage, payerPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(collectorPage, "AnnouncementEditor")
	await collectorPage.getByRole("textbox", { name: "Tekst" }).fill("Gave til læreren")
	await collectorPage.getByRole("button", { name: "Legg til innsamling" }).click()
	await collectorPage.getByRole("textbox", { name: "Forslag til beløp" }).fill("kr 150,-")
	await collectorPage.getByRole("textbox", { name: "Vipps-nummer" }).fill("+47 912 34 567")
	await collectorPage.getByRole("button", { name: "Publiser" }).click()

	await expect(getVisibleText(payerPage, "Frivillig innsamling")).toBeVisible()
	await expect(getVisibleText(payerPage, "Forslag til beløp: 150 kr")).toBeVisible()
	await payerPage.context().grantPermissions(["clipboard-read", "clipboard-write"])
	await payerPage.getByRole("button", { name: "Kopier Vipps-nummeret" }).click()
	await expect.poll(() => payerPage.evaluate(() => navigator.clipboard.readText())).toBe("91234567")

	const checkbox = payerPage.getByRole("checkbox", { name: "Jeg har betalt" })
	await goOffline(payerPage)
	await checkbox.click()
	await expect(checkbox).toBeChecked()
	await goOnline(payerPage)
	await getVisibleText(collectorPage, "1 har betalt").click()
	await expect(collectorPage.getByText("Foresatt til Jakob")).toBeVisible()

	await checkbox.click()
	await expect(collectorPage.getByRole("heading", { name: "0 har betalt" })).toBeVisible()
})
