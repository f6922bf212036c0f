import { randomUUID } from "node:crypto"
import type { Page } from "@playwright/test"
import type { MessageEntity } from "@/types/api"
import { openScreen } from "./app"
import { expect } from "./fixtures"
import { getData, type TestUser } from "./users"

// Longer than Pressable's 500 ms.
const LONG_PRESS_MS = 800

export async function startConversation(user: TestUser, members: TestUser[], name?: string) {
	const body = { clientId: randomUUID(), memberIds: members.map(({ id }) => id), name }
	return (await getData(user.api.POST("/conversations", { body }))).id
}

export function postMessage(user: TestUser, conversationId: string, text: string) {
	return getData(
		user.api.POST("/conversations/{conversation_id}/messages", {
			params: { path: { conversation_id: conversationId } },
			body: { clientId: randomUUID(), text },
		}),
	)
}

export async function postMessages(user: TestUser, conversationId: string, texts: string[]) {
	for (const text of texts) await postMessage(user, conversationId, text)
}

/** Returns ["Melding 1", "Melding 2", …]. */
export function buildNumberedTexts(count: number) {
	return Array.from({ length: count }, (_, index) => `Melding ${index + 1}`)
}

/** Returns the texts of all the messages that the server lets `user` read, oldest first. */
export async function fetchMessageTexts(user: TestUser, conversationId: string) {
	const messages: MessageEntity[] = []
	let hasMore = true
	while (hasMore) {
		const params = {
			path: { conversation_id: conversationId },
			query: { before: messages[0]?.sequenceNumber },
		}
		const page = await getData(
			user.api.GET("/conversations/{conversation_id}/messages", { params }),
		)
		messages.unshift(...page.messages)
		hasMore = page.hasMore
	}
	return messages.map(({ text }) => text)
}

export async function openConversation(page: Page, title: RegExp) {
	await openScreen(page, "ConversationList")
	await page.getByRole("button", { name: title }).click()
}

export function getComposer(page: Page) {
	return page.getByRole("textbox", { name: "Skriv en melding" })
}

export function getMessage(page: Page, text: string) {
	return page.getByTestId("message-list").getByText(text, { exact: true })
}

export async function sendMessage(page: Page, text: string) {
	await getComposer(page).fill(text)
	await page.getByRole("button", { name: "Send", exact: true }).click()
	await expect(getComposer(page)).toHaveValue("")
}

export function openMessageMenu(page: Page, text: string) {
	return getMessage(page, text).click({ delay: LONG_PRESS_MS })
}

export function scrollThreadToTop(page: Page) {
	return page.getByTestId("message-list").evaluate((list) => {
		list.scrollTop = 0
	})
}
