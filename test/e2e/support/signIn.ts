import { randomUUID } from "node:crypto"
import type { Locator, Page } from "@playwright/test"

export async function openPopup(button: Locator): Promise<Page> {
	const popupPromise = button.page().waitForEvent("popup")
	await button.click()
	return popupPromise
}

/** Presses the sign-in or retry button, and returns the popup with the provider's page. */
export async function openProviderPage(page: Page, provider: "Vipps" | "BankID"): Promise<Page> {
	const popup = await openPopup(page.getByRole("button", { name: /BankID|Prøv igjen/ }))
	await popup.getByRole("link", { name: provider }).click()
	return popup
}

export async function submitLogin(providerPage: Page, name: string) {
	await providerPage.getByLabel("Full name").fill(name)
	await providerPage.getByRole("button", { name: "Sign in" }).click()
}

/** Signs in with a new Vipps identity, and completes Profile setup with `name`. */
export async function signUp(page: Page, name: string) {
	const [firstName = "", lastName = ""] = name.split(" ")
	await submitLogin(await openProviderPage(page, "Vipps"), `${name} ${randomUUID().slice(0, 8)}`)
	await page.getByLabel("Fornavn").fill(firstName)
	await page.getByLabel("Etternavn").fill(lastName)
	await page.getByRole("button", { name: "Lagre og fortsett" }).click()
}
