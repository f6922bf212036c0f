import type { Page } from "@playwright/test"
import { goOffline, goOnline, openScreen, restartApp } from "./support/app"
import { claimBoardSeat, proposeMatter } from "./support/council"
import { expect, test } from "./support/fixtures"
import { addChild, createClass, createTwoFamilies, createUser } from "./support/users"

function confirmDialog(page: Page, name: string) {
	return page.getByRole("alertdialog").getByRole("button", { name }).click()
}

test(
	"only a board member gets the status control, and can close a matter",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { kari, per, schoolClass } = await createTwoFamilies()
		await claimBoardSeat(kari, schoolClass.schoolId)
		await proposeMatter(per, schoolClass.schoolId, "Lengre matpause")
		const [boardPage, guardianPage] = await Promise.all([openApp(kari), openApp(per)])
		for (const page of [boardPage, guardianPage]) {
			await openScreen(page, "Council")
			await page.getByRole("button", { name: /Lengre matpause/ }).click()
		}

		await expect(guardianPage.getByText("Venter på styret")).toBeVisible()
		await expect(guardianPage.getByRole("tab", { name: "Avsluttet" })).toBeHidden()
		await expect(guardianPage.getByLabel("Vedtak eller merknad")).toBeHidden()

		await boardPage.getByLabel("Vedtak eller merknad").fill("Vedtatt: 30 minutter.")
		await boardPage.getByRole("tab", { name: "Avsluttet" }).click()
		await boardPage.getByRole("button", { name: "Lagre" }).click()

		await expect(guardianPage.getByText("Styrets vedtak")).toBeVisible()
		await expect(guardianPage.getByText("Vedtatt: 30 minutter.")).toBeVisible()
		await guardianPage.getByRole("button", { name: "Tilbake" }).click()
		await expect(guardianPage.getByText("Ingen forslag venter")).toBeVisible()
		await guardianPage.getByRole("tab", { name: "Avsluttet" }).click()
		await expect(guardianPage.getByRole("button", { name: /Lengre matpause/ })).toBeVisible()
	},
)

test("a proposal typed offline survives a restart and is sent online", async ({ openApp }) => {
	const { per, schoolClass } = await createTwoFamilies()
	const page = await openApp(per)
	await goOffline(page)
	await openScreen(page, "CouncilMatterEditor", { schoolId: schoolClass.schoolId })
	await page.getByLabel("Tittel").fill("Varm lunsj")
	await expect(page.getByText("Ikke nevn enkeltbarn.")).toBeVisible()
	await expect(page.getByText("Styret er ikke i Ransel ennå.")).toBeVisible()
	await expect(page.getByRole("button", { name: "Send forslaget" })).toBeDisabled()
	await page.getByRole("button", { name: "Lukk" }).click()

	await goOnline(page)
	await restartApp(page)
	await openScreen(page, "Council")
	await page.getByRole("button", { name: "Foreslå en sak" }).click()
	await page.getByRole("button", { name: "Send forslaget" }).click()

	await expect(page.getByRole("button", { name: /Varm lunsj.*Per Olsen/ })).toBeVisible()
	await page.getByRole("button", { name: "Foreslå en sak" }).click()
	await expect(page.getByLabel("Tittel")).toHaveValue("")
})

test("the proposer edits and then withdraws a proposed matter", async ({ openApp }) => {
	const { per, schoolClass } = await createTwoFamilies()
	await proposeMatter(per, schoolClass.schoolId, "Matpause")
	const page = await openApp(per)
	await openScreen(page, "Council")
	await page.getByRole("button", { name: /Matpause/ }).click()

	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Rediger" }).click()
	await page.getByLabel("Tittel").fill("Varm lunsj")
	await page.getByRole("button", { name: "Lagre" }).click()
	await expect(page.getByRole("heading", { name: "Varm lunsj" })).toBeVisible()

	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Trekk forslaget" }).click()
	await confirmDialog(page, "Trekk forslaget")
	await expect(page.getByText("Ingen forslag venter")).toBeVisible()
})

test("a school gets a board, which hands its seat over", async ({ openApp }) => {
	const { kari, per, schoolClass } = await createTwoFamilies()
	const [kariPage, perPage] = await Promise.all([openApp(kari), openApp(per)])
	for (const page of [kariPage, perPage]) {
		await openScreen(page, "CouncilPeople", { schoolId: schoolClass.schoolId })
	}

	await kariPage.getByRole("button", { name: "Jeg sitter i styret" }).click()
	await expect(kariPage.getByRole("alertdialog")).toContainText(kari.profile.verifiedName)
	await confirmDialog(kariPage, "Ta plassen")
	await expect(perPage.getByRole("button", { name: /Kari Hansen/ })).toBeVisible()
	await expect(perPage.getByRole("button", { name: /Jeg sitter i styret|Legg til/ })).toBeHidden()

	await kariPage.getByRole("button", { name: "Kari Hansen (deg)" }).click()
	await kariPage.getByRole("button", { name: "Gi plassen videre" }).click()
	await kariPage.getByRole("radio", { name: "Per Olsen" }).click()
	await kariPage.getByRole("button", { name: "Gi plassen videre" }).click()
	await confirmDialog(kariPage, "Gi plassen")

	await expect(perPage.getByRole("button", { name: "Legg til styremedlem" })).toBeVisible()
	await expect(perPage.getByRole("button", { name: /Kari Hansen/ })).toBeHidden()
	await expect(kariPage.getByRole("button", { name: /Per Olsen/ })).toBeVisible()
	await expect(kariPage.getByRole("button", { name: "Legg til styremedlem" })).toBeHidden()
})

test("a guardian becomes class contact, and the board clears the role", async ({ openApp }) => {
	const { kari, per, schoolClass } = await createTwoFamilies()
	await claimBoardSeat(kari, schoolClass.schoolId)
	const [boardPage, guardianPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(boardPage, "Council")
	await openScreen(guardianPage, "CouncilPeople", { schoolId: schoolClass.schoolId })

	await guardianPage.getByRole("button", { name: "Jeg er kontakt for 3A" }).click()
	await expect(guardianPage.getByText("Per Olsen (deg)")).toBeVisible()

	await boardPage.getByText("Din kontakt: Per Olsen").click()
	await boardPage.getByRole("button", { name: /Per Olsen.*Jakob/ }).click()
	await boardPage.getByRole("button", { name: "Fjern vervet" }).click()
	await confirmDialog(boardPage, "Fjern vervet")
	await expect(guardianPage.getByText("Ingen er oppført som kontakt ennå.")).toBeVisible()
})

test("the board adds a member and promotes them to the board", async ({ openApp }) => {
	const { kari, schoolClass } = await createTwoFamilies()
	await claimBoardSeat(kari, schoolClass.schoolId)
	const page = await openApp(kari)
	await openScreen(page, "CouncilPeople", { schoolId: schoolClass.schoolId })

	await page.getByRole("button", { name: "Legg til medlem" }).click()
	await page.getByRole("radio", { name: "Per Olsen" }).click()
	await page.getByRole("button", { name: "Legg til", exact: true }).click()
	await page.getByRole("button", { name: "Per Olsen" }).click()
	await page.getByRole("button", { name: "Gjør til styremedlem" }).click()
	await confirmDialog(page, "Endre")

	await expect(page.getByText("Styret har ikke lagt til noen medlemmer.")).toBeVisible()
	await expect(page.getByRole("button", { name: "Per Olsen" })).toBeVisible()
})

test("a hidden family is told why it cannot take a role", async ({ openApp }) => {
	const [schoolClass, kari] = await Promise.all([createClass(), createUser("Kari Hansen")])
	await addChild(kari, "Nora Hansen", { ...schoolClass, hidden: true })
	const page = await openApp(kari)

	await openScreen(page, "CouncilPeople", { schoolId: schoolClass.schoolId })

	await expect(page.getByText("du kan ikke ha verv mens barnet ditt er skjult")).toBeVisible()
	await expect(
		page.getByRole("button", { name: /Jeg sitter i styret|Jeg er kontakt/ }),
	).toBeHidden()
})

test("a board member from a verified class verifies another class", async ({ openApp }) => {
	const { kari, per, schoolClass } = await createTwoFamilies()
	await addChild(await createUser("Ola Berg"), "Ida Berg", { ...schoolClass, approver: kari })
	await addChild(per, "Mia Olsen", { ...schoolClass, grade: 5 })
	await claimBoardSeat(kari, schoolClass.schoolId)
	const page = await openApp(kari)
	await openScreen(page, "CouncilPeople", { schoolId: schoolClass.schoolId })

	await page.getByRole("button", { name: "Bekreft klasser" }).click()
	await page.getByRole("button", { name: "Bekreft 5A" }).click()
	await confirmDialog(page, "Bekreft")

	await expect(page.getByText("Bekreftet", { exact: true })).toHaveCount(2)
})
