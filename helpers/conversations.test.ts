import { buildConversation } from "@/test/factories/conversations"
import { buildPerson, USER_ID } from "@/test/factories/people"
import { addTitle } from "./conversations"

test.each([
	[[], "Bare deg"],
	[["Åse", "Ola", "Anna"], "Anna, Ola og Åse"],
	[["Åse", "Ola", "Anna", "Kari"], "Anna, Kari og 2 til"],
])("a group without a name and with the other members %j is titled %s", (names, expected) => {
	const members = [
		buildPerson({ id: USER_ID }),
		...names.map((firstName) => buildPerson({ firstName })),
	]

	expect(addTitle(buildConversation({ name: null, members }), [], USER_ID).title).toBe(expected)
})
