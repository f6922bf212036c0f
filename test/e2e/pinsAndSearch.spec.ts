import { createAnnouncement } from "./support/announcements"
import { goOffline, openScreen } from "./support/app"
import { getVisibleText } from "./support/children"
import {
	buildNumberedTexts,
	getMessage,
	postMessages,
	startConversation,
} from "./support/conversations"
import { createEvent } from "./support/events"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("an old announcement is pinned, counts its reader, and is found with other content", async ({
	openApp,
}) => {
	const { kari, per, classId } = await createTwoFamilies()
	const announcementId = await createAnnouncement(kari, classId, { text: "Husk skøyter" })
	await createAnnouncement(kari, classId, { text: "Husk matpakke" })
	await createEvent(kari, classId, { description: "Ta med skøyter" })
	const conversationId = await startConversation(kari, [per])
	await postMessages(kari, conversationId, ["Har du skøyter?", ...buildNumberedTexts(25)])
	const [authorPage, readerPage] = await Promise.all([openApp(kari), openApp(per)])

	await test.step("pin and read", async () => {
		await openScreen(authorPage, "AnnouncementDetail", { announcementId })
		await authorPage.getByRole("button", { name: "Flere valg" }).click()
		await authorPage.getByRole("button", { name: "Fest øverst" }).click()
		await expect(readerPage.getByText(/^Husk/)).toHaveText(["Husk skøyter", "Husk matpakke"])

		await openScreen(readerPage, "Announcements")
		await expect(getVisibleText(authorPage, "Sett av 1 foresatt")).toBeVisible()
	})

	await test.step("search offline", async () => {
		await goOffline(readerPage)
		await openScreen(readerPage, "Search")
		await readerPage.getByRole("searchbox").fill("skoyter")
		await expect(readerPage.getByRole("button", { name: "Ta med skøyter" })).toBeVisible()
		await expect(readerPage.getByRole("button", { name: "Husk skøyter" })).toBeVisible()

		await readerPage.getByRole("button", { name: "Har du skøyter?" }).click()
		await expect(getMessage(readerPage, "Har du skøyter?")).toBeInViewport()
	})
})
