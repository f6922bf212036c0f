import { randomInt } from "node:crypto"
import type { Page } from "@playwright/test"

export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true })
}

/** The screens under the current one stay in the document, and the other tabs lie behind it. */
export function getVisibleText(page: Page, text: string | RegExp) {
	return page
		.getByText(text)
		.filter({ visible: true })
		.and(page.locator(":not([aria-hidden=true] *)"))
}

export function generatePhoneNumber() {
	return String(randomInt(91_000_000, 99_000_000))
}

/** From April to July, the app asks for the school year before the grade. */
export async function selectGrade(page: Page, grade: number) {
	const yearOption = page.getByRole("radio", { name: "Dette skoleåret" })
	const gradeOption = page.getByRole("radio", { name: `${grade}. trinn` })
	await yearOption.or(gradeOption).waitFor()
	if (await yearOption.isVisible()) await yearOption.click()
	await gradeOption.click()
}

export async function selectSchoolAndGrade(page: Page, schoolName: string, grade: number) {
	await page.getByRole("searchbox").fill(schoolName)
	await page.getByRole("button", { name: schoolName }).first().click()
	await selectGrade(page, grade)
}

export async function fillChildForm(page: Page, firstName: string) {
	await page.getByLabel("Fornavn").fill(firstName)
	await page.getByLabel("Fødselsdato").fill("2018-08-27")
}
