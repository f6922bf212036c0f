import { createAnnouncement, createComment } from "@/test/e2e/support/announcements"
import { openScreen } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { captureState } from "@/test/e2e/support/screenshots"
import { createTwoFamilies } from "@/test/e2e/support/users"

test("report form", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const page = await openApp(kari)

	await openScreen(page, "Report", { targetType: "person", targetId: per.id })

	await expect(page.getByText("Send rapport")).toBeVisible()
	await captureState(page, "safety/report")
})

test("blocking", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId, { poll: null })
	await createComment(per, announcementId, "Samme for meg")
	const page = await openApp(kari)
	await openScreen(page, "BlockedUsers")
	await expect(page.getByText("Du har ikke blokkert noen")).toBeVisible()
	await captureState(page, "safety/blocked-empty")

	await openScreen(page, "AnnouncementDetail", { announcementId })
	await page.getByRole("button", { name: "Valg for kommentaren fra Per Olsen" }).click()
	await page.getByRole("button", { name: "Blokker Per" }).click()
	await captureState(page, "safety/block-confirmation")

	await page.getByRole("button", { name: "Blokker", exact: true }).click()
	await expect(page.getByText("Kommentar fra en du har blokkert")).toBeVisible()
	await captureState(page, "safety/collapsed-comment")

	await page.getByRole("button", { name: "Tilbake" }).click()
	await expect(page.getByText("Opphev")).toBeVisible()
	await captureState(page, "safety/blocked")
})
