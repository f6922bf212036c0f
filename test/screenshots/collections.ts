import { getVisibleText } from "@/test/e2e/support/children"
import { createAnnouncement } from "../e2e/support/announcements"
import { openScreen } from "../e2e/support/app"
import { expect, test } from "../e2e/support/fixtures"
import { captureState } from "../e2e/support/screenshots"
import { createTwoFamilies, getUser } from "../e2e/support/users"

test("collection for the collector", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await getVisibleText(page, "5 har betalt").click()
	await expect(page.getByRole("heading", { name: "5 har betalt" })).toBeVisible()
	await captureState(page, "collections/collector")

	await openScreen(page, "AnnouncementEditor")
	await page.getByRole("button", { name: "Legg til innsamling" }).click()
	await page.getByRole("textbox", { name: "Tekst" }).fill("Buss til klasseturen")
	await page.getByRole("textbox", { name: "Forslag til beløp" }).fill("150,-")
	await page.getByRole("textbox", { name: "Vipps-nummer" }).fill("912 34 56")
	await page.getByRole("button", { name: "Publiser" }).click()
	await page.getByText("Skriv et mobilnummer").scrollIntoViewIfNeeded()
	await captureState(page, "collections/editor")
})

test("collection for a payer", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const text = "Vi samler inn til en gave til læreren."
	const collection = { suggestedAmount: 50, vippsNumber: "123456" }
	const announcementId = await createAnnouncement(kari, classId, { text, poll: null, collection })
	const page = await openApp(per)
	await openScreen(page, "Announcements")
	await page.getByRole("checkbox", { name: "Jeg har betalt" }).click()
	await expect(page.getByRole("checkbox", { name: "Jeg har betalt" })).toBeChecked()
	await expect(page.getByText("Venter på å bli sendt")).toHaveCount(0)
	await captureState(page, "collections/paid")

	await kari.api.PUT("/announcements/{announcement_id}", {
		params: { path: { announcement_id: announcementId } },
		body: {
			text,
			audience: { classIds: [classId] },
			collection: { ...collection, vippsNumber: "123465" },
		},
	})
	await page.getByText("Du betalte til").last().scrollIntoViewIfNeeded()
	await captureState(page, "collections/number-changed")
})
