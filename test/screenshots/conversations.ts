import { randomUUID } from "node:crypto"
import { API_URL } from "../e2e/support/addresses"
import { goOffline, openScreen, restartApp } from "../e2e/support/app"
import {
	buildNumberedTexts,
	getComposer,
	getMessage,
	openConversation,
	openMessageMenu,
	postMessage,
	postMessages,
	scrollThreadToTop,
	sendMessage,
	startConversation,
} from "../e2e/support/conversations"
import { expect, test } from "../e2e/support/fixtures"
import { pickFiles } from "../e2e/support/photos"
import { captureState, captureWithText } from "../e2e/support/screenshots"
import { addChild, createClass, createTwoFamilies, createUser, getUser } from "../e2e/support/users"

test("list, thread and class settings", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "ConversationList")
	await expect(page.getByText("Vennegruppe 2")).toBeVisible()
	await captureState(page, "conversations/list")

	await page.getByRole("searchbox").fill("fotball")
	await captureState(page, "conversations/list-no-results")
	await page.getByRole("searchbox").clear()

	// Offline, so that the demo data stays unread and unchanged.
	await goOffline(page)
	await openConversation(page, /^3A Solbakken/)
	await sendMessage(page, "Den ble med Emma hjem. Vi tar den med i morgen!")
	await captureState(page, "conversations/thread-offline")

	await openMessageMenu(page, "Er det noen som har sett en blå vott?")
	await captureState(page, "conversations/message-menu")
	await page.keyboard.press("Escape")

	await page.getByRole("button", { name: "Om samtalen" }).click()
	await captureState(page, "conversations/class-settings-offline")
})

test("people picker and group settings", async ({ openApp }) => {
	const page = await openApp(await getUser("Ingrid Solheim"))
	await openScreen(page, "NewConversation")
	await page.getByRole("checkbox").nth(0).click()
	await page.getByRole("checkbox").nth(2).click()
	await captureState(page, "conversations/picker")
	await page.getByRole("button", { name: "Lukk" }).click()

	await openConversation(page, /^17. mai-komiteen/)
	await page.getByRole("button", { name: "Om samtalen" }).click()
	await captureState(page, "conversations/group-settings")

	await page.getByRole("button", { name: "Endre navn" }).click()
	await captureState(page, "conversations/rename")
	await page.getByRole("button", { name: "Lukk" }).click()

	await page.getByRole("button", { name: "Legg til deltakere" }).click()
	await captureState(page, "conversations/add-members")
})

test("empty list and missing conversation", async ({ openApp }) => {
	const page = await openApp(await createUser("Siri Lund"))
	await openScreen(page, "ConversationList")
	await expect(page.getByText("Bli med i en klasse først")).toBeVisible()
	await captureState(page, "conversations/list-empty")

	await openScreen(page, "Conversation", { conversationId: randomUUID() })
	await expect(page.getByText("Samtalen er ikke tilgjengelig")).toBeVisible()
	await captureState(page, "conversations/missing")
})

test("kinds of messages and list rows", async ({ openApp }) => {
	const { kari, per, nora, schoolClass } = await createTwoFamilies()
	const anne = await createUser("Anne-Margrethe-Alexandra Christophersen-Wergeland-Abrahamsen")
	await addChild(anne, "Maximilian-Aleksander Wergeland", { ...schoolClass, approver: per })
	const groupId = await startConversation(kari, [per, anne])
	await startConversation(kari, [anne])
	await postMessages(anne, groupId, [
		"Hei!",
		"Påmelding: https://example.com/skidag/pamelding-for-hele-tredje-trinn",
	])
	await postMessage(per, groupId, "Kjøp lodd!")
	const { id } = await postMessage(kari, groupId, "Feil samtale")
	await kari.api.DELETE("/messages/{message_id}", { params: { path: { message_id: id } } })
	await kari.api.PUT("/blocks/{user_id}", { params: { path: { user_id: per.id } } })
	await kari.api.PUT("/conversations/{conversation_id}/mute", {
		params: { path: { conversation_id: groupId } },
		body: { isMuted: true },
	})
	await addChild(kari, "Emil Hansen", { ...(await createClass()), grade: 1 })
	await kari.api.POST("/placements/{placement_id}/leave", {
		params: { path: { placement_id: nora.placementId } },
	})
	const page = await openApp(kari)

	await openConversation(page, / og Per/)
	await pickFiles(page, "assets/icon.png")
	await sendMessage(page, "Er dette sekken?")
	await expect(getMessage(page, "Venter på å bli sendt")).toBeHidden()
	await getComposer(page).fill("Vi kommer litt senere")
	await captureState(page, "conversations/thread-message-kinds")

	await page.getByRole("button", { name: "Tilbake" }).click()
	await captureState(page, "conversations/list-draft-muted-past")

	await openConversation(page, /Abrahamsen/)
	await captureState(page, "conversations/thread-empty")

	await page.getByRole("button", { name: "Tilbake" }).click()
	await openConversation(page, /^3A Test/)
	await captureState(page, "conversations/thread-read-only")
})

test("older messages that cannot be loaded", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	await postMessages(kari, await startConversation(kari, [per]), buildNumberedTexts(51))
	const page = await openApp(per)
	await page.route(`${API_URL}/conversations/*/messages?*`, (route) =>
		route.fulfill({ status: 500 }),
	)
	await openConversation(page, /^Kari Hansen/)
	await expect(getMessage(page, "Melding 51")).toBeInViewport()

	await scrollThreadToTop(page)
	await expect(page.getByText("Fikk ikke hentet eldre meldinger.")).toBeVisible()
	await scrollThreadToTop(page)
	await captureState(page, "conversations/history-error")

	await goOffline(page)
	await expect(page.getByText(/Eldre meldinger hentes/)).toBeVisible()
	await captureState(page, "conversations/history-offline")
})

test("picker without candidates", async ({ openApp }) => {
	const kari = await createUser("Kari Hansen")
	await addChild(kari, "Nora Hansen", await createClass())
	const page = await openApp(kari)

	await openScreen(page, "NewConversation")

	await captureWithText(page, "conversations/picker-empty", "Ingen å velge")
})

test("failed message and a text that is too long", async ({ openApp }) => {
	const { kari, per } = await createTwoFamilies()
	const conversationId = await startConversation(per, [kari])
	await postMessage(per, conversationId, "Kan Nora bli med hjem i morgen?")
	const page = await openApp(kari)
	await page.routeWebSocket(/\/ws\?/, (socket) => socket.close())
	await page.route(`${API_URL}/conversations/*/messages`, (route) => route.fulfill({ status: 500 }))
	await restartApp(page)
	await openScreen(page, "Conversation", { conversationId })

	await sendMessage(page, "Ja, det passer fint!")
	await getMessage(page, "Ble ikke sendt").waitFor({ timeout: 60_000 })
	await captureState(page, "conversations/thread-failed")

	await getComposer(page).fill("Hei! ".repeat(801))
	await captureWithText(page, "conversations/composer-too-long", "tegn")
})
