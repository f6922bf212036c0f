import type { Page } from "@playwright/test"
import { goOffline, openScreen } from "@/test/e2e/support/app"
import { claimBoardSeat } from "@/test/e2e/support/council"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { addChild, createTwoFamilies, createUser, getUser } from "@/test/e2e/support/users"

async function captureWithText(page: Page, text: string, name: string) {
	await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible()
	await captureState(page, `council/${name}`)
}

function pressButton(page: Page, name: string) {
	return page.getByRole("button", { name }).click()
}

test("matters, for a guardian", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Council")
	await captureWithText(page, "Lengre matpause", "proposed")
	await page.getByRole("tab", { name: "Aktive" }).click()
	await captureWithText(page, "Tryggere skolevei", "active")
	await page.getByRole("tab", { name: "Avsluttet" }).click()
	await pressButton(page, "Refleksvester")
	await captureWithText(page, "Styrets vedtak", "matter-closed")
	await pressButton(page, "Tilbake")
	await pressButton(page, "FAU · Solbakken skole")
	await captureWithText(page, "Velg skole eller barnehage", "switcher")
})

test("people and the matter form, for a guardian", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Council")
	await pressButton(page, "Styret og klassekontakter")
	await captureWithText(page, "Li Wang", "people")
	await pressButton(page, "Tilbake")
	await pressButton(page, "Foreslå en sak")
	await pressButton(page, "Send forslaget")
	await captureWithText(page, "Dette feltet må fylles ut", "editor-error")
})

test("the board's controls", async ({ openApp }) => {
	const page = await openApp(await getUser("Ola Berg"))
	await openScreen(page, "Council")
	await pressButton(page, "Lengre matpause")
	await captureWithText(page, "Behandle saken", "matter-board")
	await pressButton(page, "Tilbake")
	await pressButton(page, "Styret og klassekontakter")
	await captureWithText(page, "Legg til styremedlem", "people-board")
	await pressButton(page, "Ola Berg (deg)")
	await captureWithText(page, "Gå ut av vervet", "role-menu")
	await pressButton(page, "Gi plassen videre")
	await captureWithText(page, "Ingrid Solheim", "handover")
})

test("a school without a board", async ({ openApp }) => {
	const { kari, schoolClass } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "Council")
	await captureWithText(page, "Ingen forslag venter", "empty")
	await pressButton(page, "Styret og klassekontakter")
	await captureWithText(page, "Jeg sitter i styret", "people-no-board")
	await pressButton(page, "Jeg sitter i styret")
	await captureWithText(page, "Ta plass i styret?", "claim-seat")
	await pressButton(page, "Avbryt")
	await goOffline(page)
	await openScreen(page, "CouncilMatterEditor", { schoolId: schoolClass.schoolId })
	await captureWithText(page, "Du er frakoblet.", "editor-offline")
})

test("a hidden family", async ({ openApp }) => {
	const [{ kari, schoolClass }, ola] = await Promise.all([
		createTwoFamilies(),
		createUser("Ola Berg"),
	])
	await addChild(ola, "Ida Berg", { ...schoolClass, hidden: true, approver: kari })
	const page = await openApp(ola)
	await openScreen(page, "CouncilPeople", { schoolId: schoolClass.schoolId })
	await captureWithText(page, "du kan ikke ha verv", "people-hidden")
})

test("class verification", async ({ openApp }) => {
	const { kari, schoolClass } = await createTwoFamilies()
	await claimBoardSeat(kari, schoolClass.schoolId)
	await addChild(kari, "Mia Hansen", { ...schoolClass, grade: 5 })
	const page = await openApp(kari)
	await openScreen(page, "CouncilClasses", { schoolId: schoolClass.schoolId })
	await captureWithText(page, "Ikke bekreftet", "classes-locked")
	await addChild(await createUser("Li Wang"), "Leo Wang", { ...schoolClass, approver: kari })
	await expect(page.getByText("Bekreftet", { exact: true })).toBeVisible()
	await captureState(page, "council/classes")
})

test("a user without a class", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await openScreen(page, "Council")
	await captureWithText(page, "Bli med i en klasse først", "no-class")
	await openScreen(page, "CouncilMatter", { matterId: "withdrawn" })
	await captureWithText(page, "Saken er ikke her lenger", "matter-missing")
})
