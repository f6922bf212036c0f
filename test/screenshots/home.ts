import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { addChild, createClass, createUser, getUser } from "@/test/e2e/support/users"

test("Home with content", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await expect(page.getByText("Venter på deg")).toBeVisible()
	await captureState(page, "home/full")

	await page.getByRole("button", { name: /Emma og Jonas/ }).click()
	await captureState(page, "home/child-filter")

	await page.getByRole("radio", { name: "Jonas" }).click()
	await captureState(page, "home/one-child")
})

test("Home without a child", async ({ openApp }) => {
	const page = await openApp(await createUser("Ingrid Solheim"))
	await expect(page.getByText("Finn klassen til barnet ditt")).toBeVisible()
	await captureState(page, "home/no-child")
})

test("Home in a new class", async ({ openApp }) => {
	const user = await createUser("Kari Hansen")
	await addChild(user, "Nora Hansen", await createClass())
	const page = await openApp(user)
	await expect(page.getByText("Ingenting er planlagt ennå.")).toBeVisible()
	await captureState(page, "home/new-class")
})

test("Home while waiting for approval", async ({ openApp }) => {
	const page = await openApp(await getUser("Amina Warsame"))
	await expect(page.getByText("Venter på godkjenning")).toBeVisible()
	await captureState(page, "home/pending")
})
