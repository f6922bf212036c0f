import { API_URL } from "@/test/e2e/support/addresses"
import { createAnnouncement } from "@/test/e2e/support/announcements"
import { goOffline, openScreen } from "@/test/e2e/support/app"
import { expect, test } from "@/test/e2e/support/fixtures"
import { openPhotoPicker, PHOTO_PATH, pickFiles } from "@/test/e2e/support/photos"
import { captureState } from "@/test/e2e/support/screenshots"
import { createTwoFamilies, getUser } from "@/test/e2e/support/users"

const UPLOAD_PATTERN = `${API_URL}/photos?*`

test("uploads", async ({ openApp }) => {
	const page = await openApp((await createTwoFamilies()).kari)
	await openScreen(page, "AnnouncementEditor")
	await Promise.all([page.waitForResponse(/thumbnail/), pickFiles(page, PHOTO_PATH)])
	// The second upload fails, and the third never ends.
	await page.route(UPLOAD_PATTERN, () => {})
	await page.route(UPLOAD_PATTERN, (route) => route.abort(), { times: 1 })
	await pickFiles(page, [PHOTO_PATH, PHOTO_PATH])
	await expect(page.getByRole("button", { name: "Prøv igjen" })).toBeVisible()
	await captureState(page, "photos/uploads")

	await openPhotoPicker(page)
	await expect(page.getByText("Spør de foresatte")).toBeInViewport()
	await captureState(page, "photos/picker")

	await goOffline(page)
	await expect(page.getByText("Du trenger nett for å legge til bilder.")).toBeVisible()
	await captureState(page, "photos/picker-offline")
})

test("composer", async ({ openApp }) => {
	const { kari, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId)
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementDetail", { announcementId })

	await page.getByRole("textbox").fill("Her var vi i fjor, og det var god plass til alle sammen.")
	await Promise.all([page.waitForResponse(/thumbnail/), pickFiles(page, PHOTO_PATH)])

	await captureState(page, "photos/composer")
})

test("gallery", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	const fullPhotoPattern = /\/photos\/[\w-]+$/
	await page.route(fullPhotoPattern, (route) => route.abort())
	await openScreen(page, "Announcements")
	await page.getByRole("button", { name: "Bilde 1 av 2" }).click()
	const retryButton = page.getByRole("button", { name: "Prøv igjen" }).first()
	await expect(retryButton).toBeVisible()
	await captureState(page, "photos/gallery-failed")

	await page.unroute(fullPhotoPattern)
	await retryButton.click()
	await expect(page.locator('img[alt="Bilde 1 av 2"]')).toBeVisible()
	await captureState(page, "photos/gallery")
})
