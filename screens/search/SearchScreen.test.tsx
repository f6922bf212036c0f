import { fireEvent, screen } from "@testing-library/react-native"
import { buildClass, buildFamily } from "@/test/factories/classes"
import { buildMessage } from "@/test/factories/conversations"
import { buildChild, buildGuardian } from "@/test/factories/people"
import { buildAnnouncement } from "@/test/factories/posts"
import { renderScreen } from "@/test/support/renderScreen"

async function searchFor(query: string) {
	const family = buildFamily()
	const department = buildClass({
		label: "Blåbær",
		schoolId: "987654321",
		schoolName: "Tussi barnehage",
	})
	const [firstKari, secondKari] = [buildGuardian(), buildGuardian()]
	await renderScreen("Search", {
		entities: [
			...family.entities,
			department,
			firstKari,
			secondKari,
			buildGuardian({
				firstName: "Łukasz",
				phone: "+4740000000",
				schoolIds: [department.schoolId],
			}),
			buildChild({ classIds: [family.schoolClass.id], guardianIds: [firstKari.id] }),
			buildChild({ firstName: "Bjørn", classIds: [department.id], guardianIds: [secondKari.id] }),
		],
	})
	fireEvent.changeText(screen.getByLabelText("Søk i Ransel"), query)
}

test("tells two guardians with the same name apart by child and class", async () => {
	await searchFor("kari hansen")

	expect(await screen.findAllByText("Kari Hansen")).toHaveLength(2)
	expect(screen.getByText("Foresatt til Nora i 3A · Eksempel skole")).toBeOnTheScreen()
	expect(screen.getByText("Foresatt til Bjørn i Blåbær · Tussi barnehage")).toBeOnTheScreen()
})

test("opens a child in its class list", async () => {
	await searchFor("bjorn")

	fireEvent.press(await screen.findByText("Bjørn Hansen"))

	expect(await screen.findByRole("heading", { name: "Blåbær · Tussi barnehage" })).toBeOnTheScreen()
	expect(await screen.findByRole("button", { name: "Kari Hansen" })).toBeOnTheScreen()
})

test("opens the details of a guardian who shares with the whole school", async () => {
	await searchFor("lukasz")

	fireEvent.press(await screen.findByText("Foresatt ved Tussi barnehage"))

	expect(await screen.findByRole("button", { name: "Ring" })).toBeOnTheScreen()
})

test("says when nothing matches", async () => {
	await searchFor("xyz")

	expect(await screen.findByText("Ingen treff")).toBeOnTheScreen()
})

test("shows three results of a section until it is expanded", async () => {
	const announcements = [1, 2, 3, 4].map((number) => buildAnnouncement({ text: `Tur ${number}` }))
	const entities = [...announcements, buildMessage({ text: "God tur" })]
	await renderScreen("Search", { params: { query: "tur" }, entities })
	expect(await screen.findAllByText(/Tur \d/)).toHaveLength(3)

	fireEvent.press(screen.getByText("Se alle"))

	expect(await screen.findAllByText(/Tur \d/)).toHaveLength(4)
})

test("finds no message from a blocked user", async () => {
	const message = buildMessage({ text: "God tur" })
	const { sender, sentAt } = message
	await renderScreen("Search", {
		params: { query: "tur" },
		entities: [message, { type: "block", id: sender.id, person: sender, createdAt: sentAt }],
	})

	expect(await screen.findByText("Ingen treff")).toBeOnTheScreen()
})
