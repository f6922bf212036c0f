import { goOffline, openScreen } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { createTwoFamilies, getUser } from "@/test/e2e/support/users"

test("a family's own group", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "ClassList")
	await page.getByRole("button", { name: "Vennegrupper" }).click()
	await expect(page.getByRole("button", { name: "Åpne samtalen" })).toBeVisible()
	await captureState(page, "friendGroups/round")
	await page.getByRole("button", { name: "Inviter gruppen" }).click()
	await expect(page.getByRole("button", { name: "Inviter 4 familier" })).toBeVisible()
	await page.getByRole("switch", { name: "Vennegruppe 2" }).scrollIntoViewIfNeeded()
	await captureState(page, "friendGroups/event-editor")
})

test("a new round", async ({ openApp }) => {
	const page = await openApp(await getUser("Marte Haugen"))
	await openScreen(page, "ClassList")
	await page.getByRole("button", { name: "Vennegrupper" }).click()
	await page.getByRole("button", { name: "Gruppene fra" }).scrollIntoViewIfNeeded()
	await captureState(page, "friendGroups/other-groups")
	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Lag en ny runde" }).click()
	await expect(page.getByText("24 barn skal fordeles")).toBeVisible()
	await captureState(page, "friendGroups/editor-start")
	await page.getByRole("button", { name: "Foreslå grupper" }).click()
	await expect(page.getByText("Ingen har vært i samme gruppe før")).toBeVisible()
	await captureState(page, "friendGroups/proposal")
})

test("changing a round", async ({ openApp }) => {
	const page = await openApp(await getUser("Marte Haugen"))
	await openScreen(page, "ClassList")
	for (const name of ["Vennegrupper", "Flere valg", "Endre gruppene"]) {
		await page.getByRole("button", { name }).click()
	}
	await page.getByRole("button", { name: "Mia", exact: true }).click()
	await page.getByRole("button", { name: "Flytt hit: Vennegruppe 2" }).click()
	await page.getByRole("button", { name: "Sofie", exact: true }).click()
	await expect(page.getByText("par har vært i samme gruppe før")).toBeVisible()
	await captureState(page, "friendGroups/editor-moving")
})

test("a class without groups", async ({ openApp }) => {
	const { kari, classId } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "FriendGroups", { classId })
	await expect(page.getByText("Ingen vennegrupper ennå")).toBeVisible()
	await captureState(page, "friendGroups/empty")
	await goOffline(page)
	await page.getByRole("button", { name: "Lag vennegrupper" }).click()
	await expect(page.getByRole("button", { name: "Foreslå grupper" })).toBeDisabled()
	await captureState(page, "friendGroups/editor-offline")
})
