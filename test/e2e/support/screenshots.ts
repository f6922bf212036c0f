import type { Page } from "@playwright/test"
import { getVisibleText } from "./children"

// Ends with the default variant, in which the test continues.
const VARIANTS = [
	{ colorScheme: "dark", width: 390, height: 844 },
	{ colorScheme: "dark", width: 320, height: 568 },
	{ colorScheme: "light", width: 320, height: 568 },
	{ colorScheme: "light", width: 390, height: 844 },
] as const
// A skeleton's animation never ends.
const MAX_FRAME_COUNT = 6

export async function captureStableFrame(page: Page, path: string) {
	let previousImage: Buffer | undefined
	for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
		const image = await page.screenshot({ path, animations: "disabled" })
		if (previousImage?.equals(image)) return
		previousImage = image
	}
}

/** Writes screenshots/<name>-<light|dark>-<390|320>.png. */
export async function captureState(page: Page, name: string) {
	for (const { colorScheme, width, height } of VARIANTS) {
		await page.emulateMedia({ colorScheme })
		await page.setViewportSize({ width, height })
		await captureStableFrame(page, `screenshots/${name}-${colorScheme}-${width}.png`)
	}
}

/** Like `captureState`, once `expectedText` is visible. */
export async function captureWithText(page: Page, name: string, expectedText: string) {
	await getVisibleText(page, expectedText).first().waitFor()
	await captureState(page, name)
}
