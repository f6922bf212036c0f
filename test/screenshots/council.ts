import type { Page } from "@playwright/test"
import { goOffline, openScreen } from "@/test/e2e/support/app"
import { claimBoardSeat } from "@/test/e2e/support/council"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState, captureWithText } from "@/test/e2e/support/screenshots"
import { addChild, createTwoFamilies, createUser, getUser } from "@/test/e2e/support/users"

function pressButton(page: Page, name: string) {
	return page.getByRole("button", { name }).click()
}

test("matters, for a guardian", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Council")
	await captureWithText(page, "council/proposed", "Lengre matpause")
	await page.getByRole("tab", { name: "Aktive" }).click()
	await captureWithText(page, "council/active", "Tryggere skolevei")
	await page.getByRole("tab", { name: "Avsluttet" }).click()
	await pressButton(page, "Refleksvester")
	await captureWithText(page, "council/matter-closed", "Styrets vedtak")
	await pressButton(page, "Tilbake")
	await pressButton(page, "FAU · Solbakken skole")
	await captureWithText(page, "council/switcher", "Velg skole eller barnehage")
})

test("people and the matter form, for a guardian", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Council")
	await pressButton(page, "Styret og klassekontakter")
	await captureWithText(page, "council/people", "Li Wang")
	await pressButton(page, "Tilbake")
	await pressButton(page, "Foreslå en sak")
	await pressButton(page, "Send forslaget")
	await captureWithText(page, "council/editor-error", "Dette feltet må fylles ut")
})

test("the board's controls", async ({ openApp }) => {
	const page = await openApp(await getUser("Ola Berg"))
	await openScreen(page, "Council")
	await pressButton(page, "Lengre matpause")
	await captureWithText(page, "council/matter-board", "Behandle saken")
	await pressButton(page, "Tilbake")
	await pressButton(page, "Styret og klassekontakter")
	await captureWithText(page, "council/people-board", "Legg til styremedlem")
	await pressButton(page, "Ola Berg (deg)")
	await captureWithText(page, "council/role-menu", "Gå ut av vervet")
	await pressButton(page, "Gi plassen videre")
	await captureWithText(page, "council/handover", "Ingrid Solheim")
})

test("a school without a board", async ({ openApp }) => {
	const { kari, schoolClass } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "Council")
	await captureWithText(page, "council/empty", "Ingen forslag venter")
	await pressButton(page, "Styret og klassekontakter")
	await captureWithText(page, "council/people-no-board", "Jeg sitter i styret")
	await pressButton(page, "Jeg sitter i styret")
	await captureWithText(page, "council/claim-seat", "Ta plass i styret?")
	await pressButton(page, "Avbryt")
	await goOffline(page)
	await openScreen(page, "CouncilMatterEditor", { schoolId: schoolClass.schoolId })
	await captureWithText(page, "council/editor-offline", "Du er frakoblet.")
})

test("a hidden family", async ({ openApp }) => {
	const [{ kari, schoolClass }, ola] = await Promise.all([
		createTwoFamilies(),
		createUser("Ola Berg"),
	])
	await addChild(ola, "Ida Berg", { ...schoolClass, hidden: true, approver: kari })
	const page = await openApp(ola)
	await openScreen(page, "CouncilPeople", { schoolId: schoolClass.schoolId })
	await captureWithText(page, "council/people-hidden", "du kan ikke ha verv")
})

test("class verification", async ({ openApp }) => {
	const { kari, schoolClass } = await createTwoFamilies()
	await claimBoardSeat(kari, schoolClass.schoolId)
	await addChild(kari, "Mia Hansen", { ...schoolClass, grade: 5 })
	const page = await openApp(kari)
	await openScreen(page, "CouncilClasses", { schoolId: schoolClass.schoolId })
	await captureWithText(page, "council/classes-locked", "Ikke bekreftet")
	await addChild(await createUser("Li Wang"), "Leo Wang", { ...schoolClass, approver: kari })
	await expect(page.getByText("Bekreftet", { exact: true })).toBeVisible()
	await captureState(page, "council/classes")
})

test("a user without a class", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await openScreen(page, "Council")
	await captureWithText(page, "council/no-class", "Bli med i en klasse først")
	await openScreen(page, "CouncilMatter", { matterId: "withdrawn" })
	await captureWithText(page, "council/matter-missing", "Saken er ikke her lenger")
})
