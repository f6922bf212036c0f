import { goOffline, openScreen } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { createUser, getUser } from "@/test/e2e/support/users"

const SCREENS = [
	{ route: "More", fileName: "more", text: "Innstillinger" },
	{ route: "Profile", fileName: "profile", text: "Bekreftet" },
	{ route: "PrivacySettings", fileName: "privacy", text: "Foresatt til Emma" },
	{ route: "Feedback", fileName: "feedback", text: "Hva kan bli bedre?" },
	{ route: "About", fileName: "about", text: "@" },
	{ route: "DeleteAccount", fileName: "delete-account", text: "Opplysningene om Emma" },
] as const

for (const { route, fileName, text } of SCREENS) {
	test(fileName, async ({ openApp }) => {
		const page = await openApp(await getUser("Ingrid Solheim"))

		await openScreen(page, route)

		await expect(page.getByText(text).last()).toBeVisible()
		await captureState(page, `settings/${fileName}`)
	})
}

test("unverified contact details", async ({ openApp }) => {
	const user = await createUser("Kari Hansen", { phone: "+4791234567", email: "kari@example.no" })
	const page = await openApp(user)

	await openScreen(page, "Profile")

	await expect(page.getByRole("button", { name: "Send bekreftelseslenke" })).toBeVisible()
	await captureState(page, "settings/profile-unverified")
})

test("unsaved share level", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "PrivacySettings")

	await page.getByRole("radio", { name: "Skjult" }).click()

	await expect(page.getByText("Ingen kontaktinfo")).toBeVisible()
	await captureState(page, "settings/privacy-hidden")
})

test("account with an unlinked provider and two devices", async ({ openApp }) => {
	const { profile } = await createUser("Kari Hansen")
	const page = await openApp(await getUser(profile.verifiedName))

	await openScreen(page, "Account")

	await expect(page.getByRole("button", { name: /^(Koble til|Logg ut) / })).toHaveCount(2)
	await captureState(page, "settings/account")
})

test("account while offline", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await goOffline(page)

	await openScreen(page, "Account")

	await expect(page.getByRole("button", { name: "Prøv igjen" })).toHaveCount(2)
	await captureState(page, "settings/account-offline")
})

test("theme sheet and sign-out warning", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await openScreen(page, "More")
	await page.getByRole("button", { name: "Utseende" }).click()
	await expect(page.getByRole("radio", { name: "Mørkt" })).toBeInViewport()
	await captureState(page, "settings/theme")

	await goOffline(page)
	await page.getByRole("radio", { name: "Mørkt" }).click()
	await page.getByRole("button", { name: "Utseende Mørkt" }).click()
	await page.getByRole("radio", { name: "Som telefonen" }).click()
	await page.getByRole("button", { name: "Logg ut" }).click()
	await expect(page.getByRole("button", { name: "Logg ut likevel" })).toBeVisible()
	await captureState(page, "settings/sign-out")
})
