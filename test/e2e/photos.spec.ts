import type { Page } from "@playwright/test"
import { API_URL } from "./support/addresses"
import { createAnnouncement } from "./support/announcements"
import { openScreen } from "./support/app"
import { expect, test } from "./support/fixtures"
import { PHOTO_PATH, pickFiles, TEXT_FILE } from "./support/photos"
import { createTwoFamilies } from "./support/users"

async function publishPhotos(page: Page, photoCount: number) {
	await openScreen(page, "Announcements")
	await openScreen(page, "AnnouncementEditor")
	await page.getByRole("textbox", { name: "Tekst" }).fill("Fra turen")
	await pickFiles(page, Array<string>(photoCount).fill(PHOTO_PATH))
	await expect(page.getByText(`${photoCount} av 10 bilder`)).toBeVisible()
	await expect(page.getByRole("progressbar", { name: "Laster opp bilde" })).toHaveCount(0)
	await page.getByRole("button", { name: "Publiser" }).click()
}

/** Moves two fingers from 80 to 320 points apart, around the centre of the screen. */
async function spreadFingers(page: Page) {
	const session = await page.context().newCDPSession(page)
	const touchAt = (type: "touchStart" | "touchMove", offset: number) =>
		session.send("Input.dispatchTouchEvent", {
			type,
			touchPoints: [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: 422 })),
		})
	await touchAt("touchStart", 40)
	for (let offset = 50; offset <= 160; offset += 10) await touchAt("touchMove", offset)
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] })
}

test("a picked photo reaches another user's gallery upright and resized", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const [authorPage, readerPage] = await Promise.all([openApp(kari), openApp(per)])

	await publishPhotos(authorPage, 1)
	await openScreen(readerPage, "Announcements")
	await readerPage.getByRole("button", { name: "Bilde 1 av 1" }).click()

	const photo = readerPage.locator('img[alt="Bilde 1 av 1"]')
	await expect(photo).toHaveJSProperty("naturalWidth", 1500)
	await expect(photo).toHaveJSProperty("naturalHeight", 2000)
})

test("the gallery pages sideways, and zooms on a double tap", async ({ openApp }) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)
	await publishPhotos(page, 2)
	await page.getByRole("button", { name: "Bilde 2 av 2" }).click()
	await expect(page.locator('img[alt="Bilde 2 av 2"]')).toBeInViewport({ ratio: 1 })
	const firstPhoto = page.locator('img[alt="Bilde 1 av 2"]')

	await page.mouse.move(195, 422)
	await page.mouse.wheel(-390, 0)
	await expect(page.getByRole("heading", { name: "Bilde 1 av 2" })).toBeVisible()
	await firstPhoto.dblclick()

	await expect.poll(async () => (await firstPhoto.boundingBox())?.width).toBe(390 * 2.5)
})

test("a pinch zooms the gallery", async ({ openApp }) => {
	const page = await openApp((await createTwoFamilies()).kari)
	await publishPhotos(page, 1)
	await page.getByRole("button", { name: "Bilde 1 av 1" }).click()
	const photo = page.locator('img[alt="Bilde 1 av 1"]')
	await expect(photo).toBeInViewport({ ratio: 1 })

	await spreadFingers(page)

	await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(390 * 2)
})

test("a file that is no image gets a clear error, and the text is kept", async ({ openApp }) => {
	const { kari } = await createTwoFamilies()
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementEditor")
	await page.getByRole("textbox", { name: "Tekst" }).fill("Fra turen")

	await pickFiles(page, TEXT_FILE)

	await expect(page.getByText("Filen er ikke et bilde vi kan lese.")).toBeVisible()
	await expect(page.getByRole("button", { name: "Publiser" })).toBeDisabled()
	await expect(page.getByRole("textbox", { name: "Tekst" })).toHaveValue("Fra turen")
})

test("a comment's photo can be sent after its upload is retried", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId)
	const page = await openApp(per)
	await page.route(`${API_URL}/photos?*`, (route) => route.abort(), { times: 1 })
	await openScreen(page, "AnnouncementDetail", { announcementId })

	await pickFiles(page, PHOTO_PATH)
	await page.getByRole("button", { name: "Prøv igjen" }).click()
	await page.getByRole("button", { name: "Send", exact: true }).click()

	await expect(page.getByRole("button", { name: "Bilde 1 av 1" }).locator("img")).toBeVisible()
})
