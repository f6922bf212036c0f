import { act, fireEvent, screen } from "@testing-library/react-native"
import { TextInput } from "react-native"
import type { DatePickerProps } from "@/components/ui/NativeDatePicker"
import { navigationRef } from "@/navigation/stack"
import { buildClassSummary, buildPlacement } from "@/test/factories/classes"
import { buildInvite } from "@/test/factories/invites"
import { buildOwnChild } from "@/test/factories/people"
import { buildSchoolRecord } from "@/test/factories/schools"
import { setCurrentTime } from "@/test/support/clock"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute, setApiReachable } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { Entity } from "@/types/entities"

const school = buildSchoolRecord({ name: "Solbakken skole", minGrade: 1, maxGrade: 7 })

function FakeDatePicker({ label, onChange }: DatePickerProps) {
	return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />
}

function renderAddChild(entities: Entity[] = []) {
	const services = { DatePicker: FakeDatePicker }
	return renderScreen("AddChild", { params: { isOnboarding: true }, entities, services })
}

async function openClassStep() {
	const result = await renderAddChild()
	fireEvent.changeText(await screen.findByRole("searchbox"), "sol")
	await pressByRole("button", /Solbakken skole/)
	return result
}

async function fillChildStep() {
	await pressByRole("button", "Neste")
	fireEvent.changeText(await screen.findByLabelText("Fornavn"), "Emma")
	fireEvent.changeText(screen.getByLabelText("Fødselsdato"), "2019-08-27T00:15+02:00")
}

async function fillAllSteps() {
	const result = await openClassStep()
	await pressByRole("radio", "3. trinn")
	await pressByRole("radio", /3A/)
	await fillChildStep()
	return result
}

function mockAddChild() {
	return mockRoute("post", "/children", () => ({
		child: buildOwnChild(),
		placement: buildPlacement({ status: "pending" }),
	}))
}

async function submitChild() {
	await pressByRole("button", "Legg til")
	await screen.findByRole("heading", { name: "Emma venter på godkjenning" })
}

beforeEach(() => {
	setCurrentTime("2027-01-10T12:00")
	mockRoute("get", "/schools", () => ({ schools: [school] }))
	mockRoute("get", "/classes", () => ({
		classes: [{ ...buildClassSummary(), requiresApproval: true }],
	}))
})

test("sends the class, the child and the local birth date", async () => {
	const requests = mockAddChild()
	await fillAllSteps()

	await submitChild()

	expect(requests[0]?.body).toEqual({
		clientId: expect.any(String),
		schoolId: school.id,
		schoolYear: null,
		grade: 3,
		className: "A",
		firstName: "Emma",
		lastName: "Solheim",
		birthDate: "2019-08-27",
		hidden: false,
	})
})

test("hiding the child warns that a request shows the adult's name", async () => {
	const requests = mockAddChild()
	await fillAllSteps()

	await pressByRole("switch", "Skjul barnet")

	expect(screen.getByText(/ser de navnet ditt, men ikke barnets/)).toBeOnTheScreen()
	await submitChild()
	expect(requests[0]?.body.hidden).toBe(true)
})

test("accepts a class without a letter in a grade outside the register's range", async () => {
	const requests = mockAddChild()
	await openClassStep()

	await pressByRole("button", "Vis alle trinn")
	await pressByRole("radio", "9. trinn")
	await pressByRole("radio", /Klassen har ingen bokstav/)
	await fillChildStep()
	await submitChild()

	expect(requests[0]?.body).toMatchObject({ grade: 9, className: "" })
})

test("in May, the child can be added from August", async () => {
	setCurrentTime("2027-05-10T12:00")
	const requests = mockAddChild()
	await openClassStep()

	await pressByRole("radio", /Fra august/)
	await pressByRole("radio", "3. trinn")
	await pressByRole("radio", /3A/)
	await fillChildStep()
	await submitChild()

	expect(requests[0]?.body.schoolYear).toBe(2027)
})

test("going back opens the previous step and keeps the input", async () => {
	await fillAllSteps()

	await act(async () => navigationRef.goBack())

	expect(await screen.findByRole("radio", { name: /3A/ })).toBeChecked()
	await pressByRole("button", "Neste")
	expect(await screen.findByLabelText("Fornavn")).toHaveDisplayValue("Emma")
})

test("a retry after a failure reuses the clientId", async () => {
	const failedRequests = mockRoute("post", "/children", () =>
		buildErrorResponse(500, "internal_error"),
	)
	await fillAllSteps()
	await pressByRole("button", "Legg til")
	await screen.findByText(/Noe gikk galt hos oss/)

	const requests = mockAddChild()
	await submitChild()

	expect(requests).toEqual(failedRequests)
})

test("a retry applies later changes to the child that the first request stored", async () => {
	mockRoute("post", "/children", () => buildErrorResponse(500, "internal_error"))
	await fillAllSteps()
	await pressByRole("button", "Legg til")
	await screen.findByText(/Noe gikk galt hos oss/)
	mockAddChild()
	const updates = mockRoute("patch", "/children/{child_id}", () => buildOwnChild({ hidden: true }))
	const placements = mockRoute("post", "/children/{child_id}/placements", () =>
		buildPlacement({ status: "pending" }),
	)

	await pressByRole("switch", "Skjul barnet")
	await submitChild()

	expect(updates).toMatchObject([{ body: { firstName: "Emma", hidden: true } }])
	expect(placements).toMatchObject([{ body: { grade: 3, className: "A" } }])
})

test("the child cannot be submitted offline", async () => {
	const { session } = await fillAllSteps()

	setApiReachable(false)
	await act(session.refresh)

	expect(await screen.findByText(/Dette krever nett/)).toBeOnTheScreen()
	expect(screen.getByRole("button", { name: "Legg til" })).toBeDisabled()
})

test("skipping opens Home", async () => {
	await renderAddChild()

	await pressByRole("button", "Hopp over")

	expect(navigationRef.getCurrentRoute()?.name).toBe("Home")
})

test("a received invite comes before the school search", async () => {
	await renderAddChild([buildInvite()])

	expect(await screen.findByRole("heading", { name: "Henrik Solheim" })).toBeOnTheScreen()
	expect(screen.queryByRole("searchbox")).not.toBeOnTheScreen()
})
