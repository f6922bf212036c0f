import type { FileChooser, Page } from "@playwright/test"

/** Stored as 4032 × 3024 with EXIF orientation 6, so it is a portrait photo. */
export const PHOTO_PATH = "test/fixtures/orientation-6.jpg"

export const TEXT_FILE = { name: "a.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Text") }

/** On an event, the photo section's button comes before the composer's. */
export async function openPhotoPicker(page: Page) {
	await page
		.getByRole("button", { name: /^Legg (til|ved) bilde/ })
		.first()
		.click()
}

export async function pickFiles(page: Page, files: Parameters<FileChooser["setFiles"]>[0]) {
	const fileChooser = page.waitForEvent("filechooser")
	await openPhotoPicker(page)
	await page.getByRole("button", { name: "Velg fra bildene dine" }).click()
	await (await fileChooser).setFiles(files)
}
