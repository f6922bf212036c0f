import { goOffline, openScreen } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { openProviderPage, submitLogin } from "@/test/e2e/support/signIn"
import { getUser } from "@/test/e2e/support/users"

test("sign-in", async ({ openApp }) => {
	const page = await openApp()
	await expect(page.getByRole("button", { name: /Logg inn/ })).toBeVisible()
	await captureState(page, "onboarding/sign-in")

	const providerPage = await openProviderPage(page, "BankID")
	await providerPage.getByRole("button", { name: "Cancel" }).click()
	await expect(page.getByRole("button", { name: "Prøv igjen" })).toBeVisible()
	await captureState(page, "onboarding/sign-in-error")

	await page.getByRole("button", { name: "Norsk bokmål" }).click()
	await expect(page.getByRole("radio", { name: "English" })).toBeInViewport()
	await captureState(page, "onboarding/language")
})

test("privacy notice and terms", async ({ openApp }) => {
	const page = await openApp()
	await page.getByRole("button", { name: "Personvern" }).click()
	await expect(page.getByText("Hva vi lagrer")).toBeVisible()
	await captureState(page, "onboarding/privacy-notice")

	await page.getByRole("button", { name: "Tilbake" }).click()
	await page.getByRole("button", { name: "Vilkår" }).click()
	await page.getByRole("button", { name: /@/ }).scrollIntoViewIfNeeded()
	await captureState(page, "onboarding/terms")
})

test("profile setup", async ({ openApp }) => {
	const page = await openApp()
	await submitLogin(await openProviderPage(page, "BankID"), "Kristin Vik")
	await expect(page.getByLabel("Fornavn")).toHaveValue("Kristin")
	await captureState(page, "onboarding/profile")

	const saveButton = page.getByRole("button", { name: "Lagre og fortsett" })
	await saveButton.scrollIntoViewIfNeeded()
	await captureState(page, "onboarding/share-level")

	await page.getByLabel("Mobilnummer").fill("9123456")
	await page.getByLabel("E-post").fill("kristin@")
	await saveButton.click()
	await expect(page.getByText(/gyldig e-postadresse/)).toBeVisible()
	await captureState(page, "onboarding/profile-errors")
})

test("school search without a register", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await goOffline(page)

	await openScreen(page, "AddChild")

	await expect(page.getByText("Fikk ikke hentet skolene")).toBeVisible()
	await captureState(page, "onboarding/register-error")
})
