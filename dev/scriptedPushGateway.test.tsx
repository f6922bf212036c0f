import { waitFor } from "@testing-library/react-native"
import { buildConversation } from "@/test/factories/conversations"
import { listShownTexts } from "@/test/support/expoNotifications"
import { renderSignedIn } from "@/test/support/render"
import { createScriptedPushGateway } from "./scriptedPushGateway"

test("fires a local notification from the script", async () => {
	await renderSignedIn(<></>, {
		entities: [buildConversation({ kind: "direct" })],
		services: { createPushGateway: (session) => createScriptedPushGateway(session, 0) },
	})

	await waitFor(() =>
		expect(listShownTexts()).toEqual(["Kari Nordmann: Har noen sett en blå lue?"]),
	)
})
