import { fireEvent, screen } from "@testing-library/react-native"
import { buildClass, buildFamily } from "@/test/factories/classes"
import { buildChild, buildGuardian } from "@/test/factories/people"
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
	fireEvent.changeText(screen.getByLabelText("Søk etter barn eller foresatte"), query)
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
