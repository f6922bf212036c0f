import { createAnnouncement } from "./support/announcements"
import { goOffline, openScreen } from "./support/app"
import {
	buildNumberedTexts,
	getMessage,
	postMessages,
	startConversation,
} from "./support/conversations"
import { createEvent } from "./support/events"
import { expect, test } from "./support/fixtures"
import { createTwoFamilies } from "./support/users"

test("events, announcements and old messages are found offline", async ({ openApp }) => {
	const { kari, per, classId } = await createTwoFamilies()
	await createAnnouncement(kari, classId, { text: "Husk skøyter" })
	await createEvent(kari, classId, { description: "Ta med skøyter" })
	const conversationId = await startConversation(kari, [per])
	await postMessages(kari, conversationId, ["Har du skøyter?", ...buildNumberedTexts(25)])
	const page = await openApp(per)
	await goOffline(page)
	await openScreen(page, "Search")

	await page.getByRole("searchbox").fill("skoyter")

	await expect(page.getByRole("button", { name: "Ta med skøyter" })).toBeVisible()
	await expect(page.getByRole("button", { name: "Husk skøyter" })).toBeVisible()
	await page.getByRole("button", { name: "Har du skøyter?" }).click()
	await expect(getMessage(page, "Har du skøyter?")).toBeInViewport()
})
