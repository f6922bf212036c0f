import { openScreen } from "./support/app"
import { getComposer } from "./support/conversations"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("a published friend group gets a host order, an event and a conversation", async ({
	openApp,
}) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "ClassList")
	await page.getByRole("button", { name: "Vennegrupper" }).click()

	await page.getByRole("button", { name: "Lag vennegrupper" }).click()
	await page.getByRole("button", { name: "Foreslå grupper" }).click()
	await expect(page.getByText("Ingen har vært i samme gruppe før")).toBeVisible()
	await page.getByRole("button", { name: "Publiser gruppene" }).click()
	await page.getByRole("button", { name: "Publiser", exact: true }).click()
	await expect(page.getByText("Nr. 2")).toBeVisible()

	await page.getByRole("button", { name: "Inviter gruppen" }).click()
	await expect(page.getByRole("switch", { name: "Vennegruppe 1" })).toBeChecked()
	await page.getByRole("textbox", { name: "Tittel" }).fill("Pizzakveld")
	await page.getByRole("button", { name: "Inviter 2 familier" }).click()
	await expect(page.getByRole("heading", { name: "Pizzakveld" })).toBeVisible()
	await expect(page.getByText("Vennegruppe 1").filter({ visible: true })).toBeVisible()

	await page.getByRole("button", { name: "Tilbake" }).click()
	await page.getByRole("button", { name: "Åpne samtalen" }).click()
	await expect(getComposer(page)).toBeVisible()
})
