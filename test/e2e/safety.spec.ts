import { createAnnouncement, createComment } from "./support/announcements"
import { openScreen } from "./support/app"
import { proposeMatter } from "./support/council"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("a guardian reports a matter with a reason", async ({ openApp }) => {
	const { kari, per, schoolClass } = await createTwoFamilies()
	const matter = await proposeMatter(per, schoolClass.schoolId, "Nora bråker i timene")
	const page = await openApp(kari)
	await openScreen(page, "CouncilMatter", { matterId: matter.id })

	await page.getByRole("button", { name: "Flere valg" }).click()
	await page.getByRole("button", { name: "Rapporter sak" }).click()
	await page.getByLabel("Hva er galt?").fill("Saken navngir et barn.")
	const [request] = await Promise.all([
		page.waitForRequest("**/reports"),
		page.getByRole("button", { name: "Send rapport" }).click(),
	])

	await expect(page.getByText("Takk, rapporten er sendt.")).toBeVisible()
	expect(request.postDataJSON()).toMatchObject({
		targetType: "councilMatter",
		targetId: matter.id,
		reason: "Saken navngir et barn.",
	})
})

test("a person's comments are collapsed while they are blocked", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId)
	await createComment(per, announcementId, "For et dårlig forslag")
	const page = await openApp(kari)
	await openScreen(page, "AnnouncementDetail", { announcementId })

	await page.getByRole("button", { name: "Valg for kommentaren fra Per Olsen" }).click()
	await page.getByRole("button", { name: "Blokker Per" }).click()
	await page.getByRole("alertdialog").getByRole("button", { name: "Blokker" }).click()
	await expect(page.getByText("Kommentar fra en du har blokkert")).toBeVisible()
	await expect(page.getByText("For et dårlig forslag")).toBeHidden()

	await openScreen(page, "BlockedUsers")
	await page.getByRole("button", { name: "Opphev blokkering av Per Olsen" }).click()
	await page.getByRole("alertdialog").getByRole("button", { name: "Opphev" }).click()
	await expect(page.getByText("Du har ikke blokkert noen")).toBeVisible()
	await page.getByRole("button", { name: "Tilbake" }).click()
	await expect(page.getByText("For et dårlig forslag")).toBeVisible()
})
