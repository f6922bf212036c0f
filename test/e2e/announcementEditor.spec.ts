import { API_URL } from "./support/addresses"
import { castVote, createAnnouncement } from "./support/announcements"
import { goOffline, goOnline, openScreen, restartApp } from "./support/app"
import { getVisibleText } from "./support/children"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("a draft written offline survives a restart, and is cleared once published", async ({
	openApp,
}) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)
	const textField = page.getByRole("textbox", { name: "Tekst" })
	await goOffline(page)
	await openScreen(page, "AnnouncementEditor")

	await textField.fill("Hvilke dager passer?")
	await page.getByRole("button", { name: "Legg til avstemning" }).click()
	await page.getByRole("switch", { name: "Tillat flere svar" }).click()
	await page.getByRole("textbox", { name: "Alternativ 1" }).fill("Mandag")
	await page.getByRole("textbox", { name: "Alternativ 2" }).fill("Tirsdag")
	await expect(page.getByText("Du trenger nett for å publisere.")).toBeVisible()
	await expect(page.getByRole("button", { name: "Publiser" })).toBeDisabled()
	await page.getByRole("button", { name: "Lukk" }).click()
	await goOnline(page)
	await restartApp(page)
	await openScreen(page, "Announcements")
	await page.getByRole("button", { name: "Skriv et oppslag" }).click()

	await expect(textField).toHaveValue("Hvilke dager passer?")
	await page.getByRole("button", { name: "Publiser til 2 familier" }).click()
	await expect(page.getByRole("checkbox", { name: "Tirsdag, 0 stemmer" })).toBeVisible()
	await page.getByRole("button", { name: "Nytt oppslag" }).click()
	await expect(textField).toHaveValue("")
})

test("an empty audience is an error, and the text is kept", async ({ openApp }) => {
	const { per } = await createTwoFamilies()
	const page = await openApp(per)
	await openScreen(page, "AnnouncementEditor")

	await page.getByRole("textbox", { name: "Tekst" }).fill("Husk gymtøy")
	await page.getByRole("button", { name: "3A", exact: true }).click()
	await page.getByRole("button", { name: "Publiser" }).click()

	await expect(page.getByText("Velg hvem som skal få dette.")).toBeVisible()
	await expect(page.getByRole("textbox", { name: "Tekst" })).toHaveValue("Husk gymtøy")
})

test("publishing again after a lost response gives one announcement with the latest text", async ({
	openApp,
}) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)
	await page.route(
		`${API_URL}/announcements`,
		async (route) => route.fulfill({ response: await route.fetch(), status: 504, body: "" }),
		{ times: 1 },
	)
	await openScreen(page, "Announcements")
	await openScreen(page, "AnnouncementEditor")
	const publishButton = page.getByRole("button", { name: "Publiser" })

	await page.getByRole("textbox", { name: "Tekst" }).fill("Husk gymtøy")
	await Promise.all([page.waitForResponse(`${API_URL}/announcements`), publishButton.click()])
	await page.getByRole("textbox", { name: "Tekst" }).fill("Husk gymtøy i morgen")
	await publishButton.click()

	await expect(publishButton).toBeHidden()
	await expect(page.getByRole("button", { name: "Kommenter" })).toHaveCount(1)
	await expect(getVisibleText(page, "Husk gymtøy i morgen").first()).toBeVisible()
})

test("a vote locks the poll in an open editor, and the text can still be saved", async ({
	openApp,
}) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId)
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementDetail", { announcementId })
	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Rediger" }).click()
	await page.getByRole("textbox", { name: "Tekst" }).fill("Ute eller inne?")
	await page.getByRole("textbox", { name: "Alternativ 2" }).clear()

	await castVote(per, announcementId, [1])
	await expect(page.getByText("Avstemningen kan ikke endres")).toBeVisible()
	await page.getByRole("button", { name: "Lagre" }).click()

	await expect(page.getByRole("radio", { name: "Inne, 1 stemme" })).toBeVisible()
	await expect(page.getByText("Ute eller inne?").filter({ visible: true })).toBeVisible()
})
