import { fireEvent, screen } from "@testing-library/react-native"
import nb from "@/locales/nb.json"
import { openLink } from "@/services/device/links"
import { buildConversation, buildMessages } from "@/test/factories/conversations"
import { renderScreen } from "@/test/support/renderScreen"
import type { MessageEntity } from "@/types/api"

jest.mock("@/services/device/links")

function renderMessage(overrides: Partial<MessageEntity>) {
	const conversation = buildConversation({ lastReadSequenceNumber: 1 })
	return renderScreen("Conversation", {
		params: { conversationId: conversation.id },
		entities: [conversation, { ...buildMessages(conversation, [1])[0]!, ...overrides }],
	})
}

async function performAction(elementLabel: RegExp, actionLabel: string) {
	const element = await screen.findByLabelText(elementLabel)
	const actions: { name: string; label: string }[] = element.props.accessibilityActions
	const actionName = actions.find(({ label }) => label === actionLabel)!.name
	fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } })
}

test("a screen reader can open a link in a message", async () => {
	await renderMessage({ text: "Se ukeplanen på skole.no/3a" })

	await performAction(/Se ukeplanen/, "skole.no/3a")

	expect(openLink).toHaveBeenCalledWith("https://skole.no/3a")
})

test("a screen reader can open the menu of a photo", async () => {
	await renderMessage({ text: "", photo: { id: "photo", width: 400, height: 300 } })

	await performAction(/Bilde 1 av 1/, nb.common.moreActions)

	expect(screen.getByRole("button", { name: /Rapporter/ })).toBeOnTheScreen()
})
