import { randomInt } from "node:crypto"
import type { Page } from "@playwright/test"

export function getButton(page: Page, name: string | RegExp) {
	return page.getByRole("button", { name, exact: true })
}

/** The screens under the current one stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
	return page.getByText(text).filter({ visible: true })
}

export function generatePhoneNumber() {
	return String(randomInt(91_000_000, 99_000_000))
}

export async function selectSchoolAndGrade(page: Page, schoolName: string, grade: number) {
	await page.getByRole("searchbox").fill(schoolName)
	await page.getByRole("button", { name: schoolName }).first().click()
	await page.getByRole("radio", { name: `${grade}. trinn` }).click()
}

export async function fillChildForm(page: Page, firstName: string) {
	await page.getByLabel("Fornavn").fill(firstName)
	await page.getByLabel("Fødselsdato").fill("2018-08-27")
}
