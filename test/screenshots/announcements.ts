import { castVote, createAnnouncement, createComment } from "../e2e/support/announcements"
import { goOffline, openScreen } from "../e2e/support/app"
import { expect, test } from "../e2e/support/fixtures"
import { captureState, captureWithText } from "../e2e/support/screenshots"
import { createTwoFamilies, createUser, getUser } from "../e2e/support/users"

test("announcement list and detail", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Announcements")
	await expect(page.getByRole("radio", { name: "Bowling" })).toBeVisible()
	await captureState(page, "announcements/list")

	await page.getByRole("button", { name: "3 kommentarer" }).first().click()
	await expect(page.getByRole("heading", { name: "Kommentarer" })).toBeVisible()
	await captureState(page, "announcements/detail")

	await page.getByRole("button", { name: "Valg for kommentaren" }).last().scrollIntoViewIfNeeded()
	await captureState(page, "announcements/comments")

	await page.getByRole("button", { name: "Reager" }).click()
	await captureState(page, "announcements/reaction-picker")
})

test("announcement with photos", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Announcements")
	await page.getByRole("button", { name: "Blåbær", exact: true }).click()
	await expect(page.getByRole("link", { name: "https://ut.no" })).toBeVisible()
	await captureState(page, "announcements/list-filtered")

	await page
		.getByRole("button", { name: /komment/i })
		.first()
		.click()
	await expect(page.getByRole("heading", { name: "Kommentarer" })).toBeVisible()
	await captureState(page, "announcements/detail-photos")
})

test("announcement editor", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "AnnouncementEditor")
	await expect(page.getByRole("button", { name: "Publiser til" })).toBeVisible()
	await captureState(page, "announcements/editor")

	await page.getByRole("button", { name: "Legg til avstemning" }).click()
	await page.getByRole("textbox", { name: "Alternativ 1" }).fill("Skøyter")
	await page.getByRole("button", { name: "Legg til alternativ" }).click()
	await page.getByRole("button", { name: "Publiser til" }).click()
	await expect(page.getByText("Skriv minst to alternativer.")).toBeVisible()
	await captureState(page, "announcements/editor-errors")

	await page.getByRole("button", { name: "Lukk" }).click()
	await goOffline(page)
	await openScreen(page, "AnnouncementEditor")
	await expect(page.getByText("Du trenger nett for å publisere.")).toBeVisible()
	await captureState(page, "announcements/editor-offline-draft")
})

test("announcement list without a class", async ({ openApp }) => {
	const page = await openApp(await createUser("Kari Hansen"))
	await openScreen(page, "Announcements")
	await expect(page.getByText("Bli med i en klasse først")).toBeVisible()
	await captureState(page, "announcements/list-no-class")
})

test("empty list and a read-only announcement", async ({ openApp }) => {
	const { kari, per, jakob, classId } = await createTwoFamilies()
	const page = await openApp(per)
	await openScreen(page, "Announcements")
	await expect(page.getByRole("heading", { name: "Ingen oppslag ennå" })).toBeVisible()
	await captureState(page, "announcements/list-empty")

	const announcementId = await createAnnouncement(kari, classId)
	await castVote(per, announcementId, [0])
	await per.api.POST("/placements/{placement_id}/leave", {
		params: { path: { placement_id: jakob.placementId } },
	})
	await openScreen(page, "AnnouncementDetail", { announcementId })
	await expect(page.getByText("du kan bare lese det")).toBeVisible()
	await captureState(page, "announcements/detail-read-only")
})

test("pending writes and the comment editor", async ({ openApp }) => {
	const { kari, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId)
	await createComment(kari, announcementId, "Værmeldingen ligger på yr.no")
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementDetail", { announcementId })
	await page.getByRole("button", { name: "Valg for kommentaren" }).click()
	await page.getByRole("button", { name: "Rediger" }).click()
	await captureState(page, "announcements/comment-editor")

	await page.getByRole("button", { name: "Avbryt" }).click()
	await goOffline(page)
	await page.getByRole("radio", { name: "Ute" }).click()
	await page.getByRole("textbox", { name: "Skriv en kommentar" }).fill("Vi tar med grill.")
	await page.getByRole("button", { name: "Send", exact: true }).click()
	await expect(page.getByRole("textbox", { name: "Skriv en kommentar" })).toHaveValue("")
	await captureState(page, "announcements/detail-pending")
})

test("locked poll and deleted announcement", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId)
	await castVote(per, announcementId, [0])
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementDetail", { announcementId })

	await openScreen(page, "AnnouncementEditor", { announcementId })
	await captureWithText(page, "announcements/editor-poll-locked", "Avstemningen kan ikke endres")

	await page.getByRole("button", { name: "Lukk" }).click()
	await kari.api.DELETE("/announcements/{announcement_id}", {
		params: { path: { announcement_id: announcementId } },
	})
	await captureWithText(page, "announcements/detail-deleted", "Oppslaget er borte")
})
