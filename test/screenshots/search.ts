import { openScreen } from "../e2e/support/app"
import {
	buildNumberedTexts,
	getMessage,
	postMessages,
	startConversation,
} from "../e2e/support/conversations"
import { expect, test } from "../e2e/support/fixtures"
import { captureState } from "../e2e/support/screenshots"
import { createTwoFamilies, getUser } from "../e2e/support/users"

test("search results in sections", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "Search", { query: "klasse" })
	await expect(page.getByRole("heading", { name: "Oppslag" })).toBeVisible()
	await captureState(page, "search/sections")
})

test("a found message in its thread", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	await postMessages(kari, await startConversation(kari, [per]), buildNumberedTexts(60))
	const page = await openApp(per)
	await openScreen(page, "Search", { query: "25" })
	await page.getByRole("button", { name: "Melding 25" }).click()
	await expect(getMessage(page, "Melding 25")).toBeInViewport()
	await captureState(page, "search/message")
})
