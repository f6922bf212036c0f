import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { dayjs } from "@/lib/dayjs"
import { navigationRef } from "@/navigation/stack"
import { openLink, openMap } from "@/services/device/links"
import {
	buildClass,
	buildClassSummary,
	buildFamily,
	buildPlacement,
} from "@/test/factories/classes"
import { buildChild, buildGuardian } from "@/test/factories/people"
import { pressByRole } from "@/test/support/interactions"
import { mockRoute, publishChanges } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { ChildEntity, ClassEntity, GuardianEntity } from "@/types/api"
import type { Entity } from "@/types/entities"

jest.mock("@/services/device/links")

interface ClassListOptions {
	schoolClass?: Partial<ClassEntity>
	classmate?: Partial<ChildEntity>
	guardian?: Partial<GuardianEntity>
	entities?: Entity[]
}

async function renderClassList(options: ClassListOptions = {}) {
	const family = buildFamily(options.schoolClass)
	const guardian = buildGuardian(options.guardian)
	const classmate = buildChild({
		classIds: [family.schoolClass.id],
		guardianIds: [guardian.id],
		...options.classmate,
	})
	const entities = [...family.entities, guardian, classmate, ...(options.entities ?? [])]
	await renderScreen("ClassList", { entities })
	await screen.findByText("2 barn · 2026/27")
	return { ...family, guardian }
}

test("marks the user's child", async () => {
	await renderClassList()

	expect(screen.getAllByText("Ditt barn")).toHaveLength(1)
})

test("notes that families may be unlisted", async () => {
	await renderClassList()

	expect(screen.getByText(/Noen familier står kanskje ikke på listen/)).toBeOnTheScreen()
})

test("marks the user's hidden child", async () => {
	const { child } = await renderClassList()

	act(() => publishChanges([{ ...child, hidden: true }]))

	expect(await screen.findByText("Skjult for andre")).toBeOnTheScreen()
})

test("shows a banner and a badge for an upcoming birthday", async () => {
	const today = dayjs()

	await renderClassList({
		classmate: { birthday: { day: today.date(), month: today.month() + 1 } },
	})

	expect(screen.getByText(/Nora har bursdag i dag/)).toBeOnTheScreen()
	expect(screen.getAllByLabelText("Bursdag: I dag")).not.toHaveLength(0)
})

test("filters by a guardian's name", async () => {
	await renderClassList()

	fireEvent.changeText(screen.getByLabelText("Søk etter barn eller foresatte"), "kari")

	expect(screen.getByText("Nora Hansen")).toBeOnTheScreen()
	expect(screen.queryByText("Emma Solheim")).toBeNull()
})

test.each([
	[/Tidligere klasse/, /Listen viser hvem som gikk her/],
	[/Låst/, /åpnes når en foresatt i 1B har godkjent/],
])("switches to the class marked %s and says why it is limited", async (name, expectedText) => {
	await renderClassList({
		entities: [
			buildClass({ label: "2A", schoolYear: 2025, isReadOnly: true }),
			buildPlacement({ status: "pending", schoolClass: buildClassSummary({ label: "1B" }) }),
		],
	})

	await pressByRole("button", "3A · Eksempel skole")
	fireEvent.press(screen.getByRole("radio", { name }))

	expect(await screen.findByText(expectedText)).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: "Inviter klassen" })).toBeNull()
})

test("explains the restrictions of an unverified class", async () => {
	await renderClassList({ schoolClass: { isVerified: false, isRestricted: true } })

	expect(screen.getByText(/Du ser ikke bilder og kontaktinformasjon/)).toBeOnTheScreen()
})

test("offers the co-guardian invite for a child that is listed twice", async () => {
	const { child, guardian } = await renderClassList({
		classmate: { firstName: "Emma", lastName: "Solheim" },
	})

	await pressByRole("button", "Inviter Kari som foresatt")

	await waitFor(() =>
		expect(navigationRef.getCurrentRoute()).toMatchObject({
			name: "InviteGuardian",
			params: { childId: child.id, guardianId: guardian.id },
		}),
	)
})

describe("guardian details", () => {
	const guardian = { phone: "+4740000000", email: "kari?x@example.com", address: "Veien 1, Oslo" }

	test.each([
		["Ring", openLink, "tel:+4740000000"],
		["E-post", openLink, "mailto:kari%3Fx@example.com"],
		["Kart", openMap, "Veien 1, Oslo"],
	])("%s opens the phone's app", async (label, open, expected) => {
		await renderClassList({ guardian })
		await pressByRole("button", "Kari Hansen")

		fireEvent.press(await screen.findByLabelText(label))

		expect(open).toHaveBeenLastCalledWith(expected)
	})

	test("offers only a message when no contact details are shared", async () => {
		await renderClassList()

		await pressByRole("button", "Kari Hansen")

		expect(await screen.findByLabelText("Melding")).toBeOnTheScreen()
		expect(screen.queryByLabelText(/^(Ring|E-post|Kart)$/)).toBeNull()
	})

	test("blocks the guardian after a confirmation", async () => {
		const requests = mockRoute("put", "/blocks/{user_id}", () => Response.json({}))
		const { guardian } = await renderClassList()
		await pressByRole("button", "Kari Hansen")
		await pressByRole("button", "Flere valg")

		await pressByRole("button", "Blokker Kari")
		await pressByRole("button", "Blokker")

		await waitFor(() => expect(requests).toMatchObject([{ params: { user_id: guardian.id } }]))
	})

	test("offers invite, report and block in the menu", async () => {
		await renderClassList()
		await pressByRole("button", "Kari Hansen")

		await pressByRole("button", "Flere valg")

		for (const name of ["Inviter som foresatt til Emma", /Rapporter/, /Blokker/]) {
			expect(await screen.findByRole("button", { name })).toBeOnTheScreen()
		}
	})
})
