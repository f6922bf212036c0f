import { act, fireEvent, screen } from "@testing-library/react-native"
import { buildClass, buildFamily } from "@/test/factories/classes"
import { buildConversation, buildMessages } from "@/test/factories/conversations"
import { buildChild, buildGuardian, buildPerson, USER_ID } from "@/test/factories/people"
import { setApiReachable } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const family = buildFamily()
const pastClass = buildClass({ label: "2A", isReadOnly: true })
const marte = buildGuardian({ firstName: "Marte", lastName: "Haugen" })
const direct = buildConversation({
	kind: "direct",
	name: null,
	members: [buildPerson({ id: USER_ID }), marte],
})
const group = buildConversation({ createdAt: "2026-01-01T08:00:00Z" })
const entities = [
	...family.entities,
	pastClass,
	marte,
	buildChild({ firstName: "Sofie", guardianIds: [marte.id], classIds: [family.schoolClass.id] }),
	buildGuardian({ firstName: "Ola", lastName: "Berg", schoolIds: [family.schoolClass.schoolId] }),
	buildConversation({ kind: "class", classId: pastClass.id, isReadOnly: true }),
	buildConversation({ kind: "class", classId: family.schoolClass.id }),
	direct,
	group,
	...buildMessages(group, [1]),
]

async function renderList() {
	const result = await renderScreen("ConversationList", { entities })
	await screen.findByText("Dugnad")
	return result
}

function listTitles() {
	return screen.getAllByText(/skole$|^Dugnad$|^Marte Haugen$/).map(({ props }) => props.children)
}

test("lists current classes, then the others by latest message, then past classes", async () => {
	await renderList()

	expect(listTitles()).toEqual(["3A Eksempel skole", "Dugnad", "Marte Haugen", "2A Eksempel skole"])
})

describe("a read-only friend group", () => {
	const name = "Vennegruppe 2 · 2A · 01.2026"
	const friendGroup = buildConversation({ name, isReadOnly: true })

	beforeEach(() =>
		renderScreen("ConversationList", { entities: [...family.entities, friendGroup] }),
	)

	test("is listed under past classes", async () => {
		await screen.findByText(name)

		expect(screen.getByText("Tidligere klasser")).toBeOnTheScreen()
		expect(screen.queryByText("Samtaler")).not.toBeOnTheScreen()
	})

	test("says that it is from a past class", async () => {
		fireEvent.press(await screen.findByText(name))

		expect(await screen.findByText(/^Dette er fra en tidligere klasse/)).toBeOnTheScreen()
	})
})

test("finds a conversation by the name of a member's child", async () => {
	await renderList()

	fireEvent.changeText(screen.getByRole("searchbox"), "sofie")

	await screen.findByText("Marte Haugen")
	expect(listTitles()).toEqual(["Marte Haugen"])
})

test("a query without matches can be repeated in the whole app", async () => {
	await renderList()

	fireEvent.changeText(screen.getByRole("searchbox"), "Melding")
	fireEvent.press(await screen.findByRole("button", { name: "Søk i Ransel" }))

	expect(await screen.findByRole("button", { name: /Melding 1/ })).toBeOnTheScreen()
})

test("shows unsent text as the conversation's draft", async () => {
	await renderList()
	fireEvent.press(screen.getByText("Marte Haugen"))

	fireEvent.changeText(await screen.findByLabelText("Skriv en melding"), "Kan Sofie\nkomme?")
	fireEvent.press(screen.getByRole("button", { name: "Tilbake" }))

	expect(await screen.findByText("Utkast:")).toBeOnTheScreen()
	expect(screen.getByText("Kan Sofie komme?")).toBeOnTheScreen()
})

describe("the people picker", () => {
	test("filters by class and by school", async () => {
		await renderScreen("NewConversation", { entities })

		fireEvent.press(await screen.findByRole("button", { name: "3A" }))
		expect(screen.getByRole("checkbox")).toHaveTextContent(/Marte Haugen/)

		fireEvent.press(screen.getByRole("button", { name: "Eksempel skole" }))
		expect(screen.getAllByRole("checkbox")).toHaveLength(2)
	})

	test("offers the class invite when there is nobody to choose", async () => {
		await renderScreen("NewConversation", { entities: family.entities })

		expect(await screen.findByRole("button", { name: "Inviter klassen" })).toBeOnTheScreen()
	})

	test("opens an existing direct conversation offline", async () => {
		const { session } = await renderScreen("NewConversation", { entities })
		act(() => setApiReachable(false))
		await act(session.refresh)

		fireEvent.press(await screen.findByRole("checkbox", { name: /Marte Haugen/ }))
		fireEvent.press(screen.getByRole("button", { name: "Start samtale" }))

		expect(await screen.findByLabelText("Skriv en melding")).toBeOnTheScreen()
	})
})
