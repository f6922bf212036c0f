import type { Page } from "@playwright/test"
import { castVote, createAnnouncement, createComment } from "./support/announcements"
import { goOffline, goOnline, openScreen, restartApp } from "./support/app"
import { getVisibleText } from "./support/children"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies, getData } from "./support/users"

async function createClassPoll() {
	const { kari, per, classId } = await createTwoFamilies()
	return { kari, per, announcementId: await createAnnouncement(kari, classId) }
}

async function sendComment(page: Page, text: string) {
	const field = page.getByRole("textbox", { name: "Skriv en kommentar" })
	await field.fill(text)
	await page.getByRole("button", { name: "Send", exact: true }).click()
	await expect(field).toHaveValue("")
}

test(
	"a second option replaces the first in a single-choice poll",
	{ tag: "@acceptance" },
	async ({ openApp }) => {
		const { per, announcementId } = await createClassPoll()
		const page = await openApp(per)
		await openScreen(page, "Announcements")
		const getStoredVoterIds = async () => {
			const params = { path: { announcement_id: announcementId } }
			const { votersByOption } = await getData(
				per.api.GET("/announcements/{announcement_id}/voters", { params }),
			)
			return votersByOption.map((voters) => voters.map(({ id }) => id))
		}

		await page.getByRole("radio", { name: "Ute" }).click()
		await expect.poll(getStoredVoterIds).toEqual([[per.id], []])
		await page.getByRole("radio", { name: "Inne" }).click()

		await expect(page.getByRole("radio", { name: "Inne, 1 stemme" })).toBeChecked()
		await expect(page.getByRole("radio", { name: "Ute, 0 stemmer" })).not.toBeChecked()
		await expect.poll(getStoredVoterIds).toEqual([[], [per.id]])
	},
)

test("two quick taps in a multiple-choice poll keep both options", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	await createAnnouncement(kari, classId, { poll: { options: ["Ute", "Inne"], multi: true } })
	const [authorPage, page] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(authorPage, "Announcements")
	await openScreen(page, "Announcements")

	await page.getByRole("checkbox", { name: "Ute" }).click()
	await page.getByRole("checkbox", { name: "Inne" }).click()

	await expect(authorPage.getByRole("checkbox", { name: "Inne, 1 stemme" })).toBeVisible()
	await expect(authorPage.getByRole("checkbox", { name: "Ute, 1 stemme" })).toBeVisible()
})

test("another user's vote and comment appear on an open screen", async ({ openApp }) => {
	const { kari, per, announcementId } = await createClassPoll()
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementDetail", { announcementId })
	await expect(page.getByText("Ingen har kommentert ennå.")).toBeVisible()

	await castVote(per, announcementId, [1])
	await expect(page.getByRole("radio", { name: "Inne, 1 stemme" })).toBeVisible()
	await expect(page.getByText("Per Olsen")).toBeVisible()

	await createComment(per, announcementId, "Det er meldt regn.")
	await expect(page.getByText("Det er meldt regn.")).toBeVisible()
})

test("offline comments, votes and reactions survive a restart and arrive in order", async ({
	openApp,
}) => {
	const { kari, per, announcementId } = await createClassPoll()
	const [authorPage, page] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(authorPage, "AnnouncementDetail", { announcementId })
	await openScreen(page, "AnnouncementDetail", { announcementId })
	await goOffline(page)

	await sendComment(page, "Svar 1")
	await page.getByRole("radio", { name: "Ute" }).click()
	await sendComment(page, "Svar 2")
	await page.getByRole("radio", { name: "Inne" }).click()
	await page.getByRole("button", { name: "Reager" }).click()
	await page.getByRole("button", { name: "🎉" }).click()
	await sendComment(page, "Svar 3")
	await expect(page.getByText("Venter på å bli sendt").filter({ visible: true })).toHaveCount(5)
	await restartApp(page)
	await openScreen(page, "AnnouncementDetail", { announcementId })
	await expect(page.getByRole("radio", { name: "Inne, 1 stemme" })).toBeChecked()
	await goOnline(page)

	await expect(authorPage.getByText(/^Svar \d$/)).toHaveText(["Svar 1", "Svar 2", "Svar 3"])
	await expect(authorPage.getByRole("radio", { name: "Inne, 1 stemme" })).toBeVisible()
	await expect(authorPage.getByRole("button", { name: "🎉 1" })).toBeVisible()
	await expect(page.getByText("Venter på å bli sendt")).toHaveCount(0)
})

test("the author edits and deletes a comment", async ({ openApp }) => {
	const { per, announcementId } = await createClassPoll()
	await createComment(per, announcementId, "Vi komer")
	const page = await openApp(per)
	await openScreen(page, "AnnouncementDetail", { announcementId })
	const menuButton = page.getByRole("button", { name: "Valg for kommentaren fra Per Olsen" })

	await menuButton.click()
	await page.getByRole("button", { name: "Rediger" }).click()
	await page.getByRole("textbox", { name: "Kommentar", exact: true }).fill("Vi kommer")
	await page.getByRole("button", { name: "Lagre" }).click()
	await expect(page.getByRole("heading", { name: "Rediger kommentar" })).toBeHidden()
	await expect(page.getByText("Vi kommer")).toBeVisible()

	await menuButton.click()
	await page.getByRole("button", { name: "Slett" }).click()
	await expect(page.getByText("Slette kommentaren?")).toBeVisible()
	await page.getByRole("button", { name: "Slett" }).click()
	await expect(page.getByText("Ingen har kommentert ennå.")).toBeVisible()
})

test("a deleted announcement disappears from another user's open screen", async ({ openApp }) => {
	const { kari, per, announcementId } = await createClassPoll()
	const [page, readerPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(readerPage, "AnnouncementDetail", { announcementId })
	await openScreen(page, "Announcements")

	await page.getByRole("button", { name: "Kommenter" }).click()
	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Slett" }).click()
	await expect(page.getByText("Slette oppslaget?")).toBeVisible()
	await page.getByRole("button", { name: "Slett" }).click()

	await expect(page.getByRole("heading", { name: "Ingen oppslag ennå" })).toBeVisible()
	await expect(readerPage.getByText("Oppslaget er borte")).toBeVisible()
})

test("a pinned announcement comes before a newer one", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId, { text: "Husk skøyter" })
	await createAnnouncement(kari, classId, { text: "Husk matpakke" })
	const [authorPage, readerPage] = await Promise.all([openApp(kari), openApp(per)])
	await openScreen(authorPage, "AnnouncementDetail", { announcementId })

	await authorPage.getByRole("button", { name: "Flere valg" }).click()
	await authorPage.getByRole("button", { name: "Fest øverst" }).click()

	await expect(getVisibleText(readerPage, /^Husk/)).toHaveText(["Husk skøyter", "Husk matpakke"])
})

test("the author sees how many have read an announcement in the list", async ({ openApp }) => {
	const { kari, per } = await createClassPoll()
	const [authorPage, readerPage] = await Promise.all([openApp(kari), openApp(per)])

	await openScreen(readerPage, "Announcements")

	await expect(getVisibleText(authorPage, "Sett av 1 foresatt")).toBeVisible()
})
