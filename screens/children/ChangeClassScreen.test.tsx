import { fireEvent, screen } from "@testing-library/react-native"
import { buildClassSummary, buildPlacement } from "@/test/factories/classes"
import { buildGuardian, buildOwnChild, USER_ID } from "@/test/factories/people"
import { buildSchoolRecord } from "@/test/factories/schools"
import { setCurrentTime } from "@/test/support/clock"
import { pressByRole } from "@/test/support/interactions"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { PlacementEntity } from "@/types/api"

async function submitNewClass(placement: Partial<PlacementEntity>) {
	setCurrentTime("2027-08-02T12:00")
	const school = buildSchoolRecord()
	const coGuardian = buildGuardian({ firstName: "Henrik", lastName: "Solheim" })
	const child = buildOwnChild({ guardianIds: [USER_ID, coGuardian.id] })
	mockRoute("get", "/schools", () => ({ schools: [school] }))
	mockRoute("get", "/classes", () => ({ classes: [] }))
	const requests = mockRoute("post", "/children/{child_id}/placements", () => buildPlacement())
	await renderScreen("ChangeClass", {
		params: { childId: child.id, schoolId: school.id },
		entities: [child, coGuardian, buildPlacement({ childId: child.id, ...placement })],
	})

	await pressByRole("radio", "4. trinn")
	fireEvent.changeText(await screen.findByLabelText("Klassens bokstav eller navn"), "B")
	await pressByRole("button", "Bli med")
	return requests
}

test("names the co-guardian before the change is sent", async () => {
	const requests = await submitNewClass({ status: "active" })

	expect(await screen.findByText(/fra 3A.*Henrik Solheim får se den nye klassen/)).toBeOnTheScreen()
	expect(requests).toEqual([])
})

test.each<[string, Partial<PlacementEntity>]>([
	[
		"has a rollover",
		{ status: "pending", origin: "rollover", schoolClass: buildClassSummary({ schoolYear: 2027 }) },
	],
	[
		"needs a new school",
		{ needsNewSchool: true, schoolClass: buildClassSummary({ schoolYear: 2026 }) },
	],
])("requests the new school year for a child who %s", async (_, placement) => {
	const requests = await submitNewClass(placement)

	await screen.findByRole("button", { name: "Ferdig" })
	expect(requests[0]?.body).toMatchObject({ schoolYear: 2027, grade: 4, className: "B" })
})

test("does not offer the child's current class", async () => {
	setCurrentTime("2027-01-10T12:00")
	const school = buildSchoolRecord()
	const child = buildOwnChild()
	const schoolClass = buildClassSummary({ schoolId: school.id })
	const classes = [schoolClass, buildClassSummary({ name: "B", label: "3B" })]
	mockRoute("get", "/schools", () => ({ schools: [school] }))
	mockRoute("get", "/classes", () => ({
		classes: classes.map((summary) => ({ ...summary, requiresApproval: true })),
	}))

	await renderScreen("ChangeClass", {
		params: { childId: child.id, schoolId: school.id },
		entities: [child, buildPlacement({ childId: child.id, classId: schoolClass.id, schoolClass })],
	})

	expect(await screen.findByRole("radio", { name: /3A/ })).toBeDisabled()
	expect(screen.getByRole("radio", { name: /3B/ })).toBeEnabled()
})
