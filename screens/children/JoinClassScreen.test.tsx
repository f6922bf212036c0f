import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { App } from "@/App"
import { pendingInviteCode } from "@/navigation/inviteLinks"
import { buildClassSummary, buildPlacement } from "@/test/factories/classes"
import { buildInvite } from "@/test/factories/invites"
import { buildOwnChild, buildProfile } from "@/test/factories/people"
import { buildSchoolRecord } from "@/test/factories/schools"
import { receiveLink } from "@/test/support/expoLinking"
import { pressByRole } from "@/test/support/interactions"
import { buildErrorResponse, mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import { TestDevice } from "@/test/support/session"

const CODE = "BCDFGHJK"
const school = buildSchoolRecord()
const schoolClass = buildClassSummary({ schoolId: school.id })
const child = buildOwnChild({ firstName: "Emma" })

async function submitCode(text: string) {
	fireEvent.changeText(await screen.findByLabelText("Skriv inn koden du har fått"), text)
	await pressByRole("button", "Neste")
}

async function openInviteLink() {
	await act(async () => receiveLink(`ransel://join?code=${CODE}`))
}

beforeEach(() => {
	mockRoute("get", "/class-invite", () => schoolClass)
})

test("a link opens Add child with its class in a running app", async () => {
	await renderScreen("Home")

	await openInviteLink()

	expect(await screen.findByText("Hvem er barnet?")).toBeOnTheScreen()
	expect(screen.getByText(`3A · ${schoolClass.schoolName}`)).toBeOnTheScreen()
})

test("a link that is opened during Profile setup opens after it", async () => {
	mockRoute("patch", "/me", () => buildProfile())
	await renderScreen("ProfileSetup", { profile: buildProfile({ isProfileComplete: false }) })

	await openInviteLink()
	await pressByRole("button", "Lagre og fortsett")

	expect(await screen.findByText("Hvem er barnet?")).toBeOnTheScreen()
})

test("a link that is opened before sign-in survives a restart, and is then forgotten", async () => {
	const device = new TestDevice()
	render(<App services={device.services} />)
	await openInviteLink()
	screen.unmount()
	pendingInviteCode.setValue(null)
	await device.restartApp()
	await device.signIn()

	render(<App services={device.services} />)

	expect(await screen.findByText("Hvem er barnet?")).toBeOnTheScreen()
	expect([...device.secureItems.values()]).not.toContain(CODE)
})

test("a rejected code stays in the field with the reason", async () => {
	mockRoute("get", "/class-invite", () => buildErrorResponse(422, "class_code_invalid"))
	await renderScreen("JoinClass")

	await submitCode("bcdf ghjk")

	expect(await screen.findByText(/Koden stemmer ikke/)).toBeOnTheScreen()
	expect(screen.getByDisplayValue(CODE)).toBeOnTheScreen()
})

test("a failed lookup can be retried", async () => {
	mockRoute("get", "/class-invite", () => buildErrorResponse(500, "internal_error"))
	await renderScreen("JoinClass", { params: { code: CODE } })
	await screen.findByText(/Noe gikk galt hos oss/)
	mockRoute("get", "/class-invite", () => schoolClass)

	await pressByRole("button", "Neste")

	expect(await screen.findByText("Hvem er barnet?")).toBeOnTheScreen()
})

test("six digits open the co-guardian invite with its code filled in", async () => {
	await renderScreen("JoinClass", { entities: [buildInvite({ requiresCode: true })] })

	await submitCode("123 456")

	expect(await screen.findByLabelText("Engangskode")).toHaveDisplayValue("123456")
})

test.each([
	["active", "Emma er allerede med i 3A"],
	["pending", "Emma venter på godkjenning"],
] as const)("a guardian whose child is %s in the class is told so", async (status, name) => {
	const placement = buildPlacement({ childId: child.id, classId: schoolClass.id, status })

	await renderScreen("JoinClass", { params: { code: CODE }, entities: [child, placement] })

	expect(await screen.findByRole("heading", { name })).toBeOnTheScreen()
})

test("a child is offered although its twin is in the class", async () => {
	const placement = buildPlacement({ childId: child.id, classId: schoolClass.id })
	const twin = buildOwnChild({ firstName: "Jonas" })

	await renderScreen("JoinClass", { params: { code: CODE }, entities: [child, twin, placement] })

	expect(await screen.findByRole("button", { name: /Jonas/ })).toBeOnTheScreen()
	expect(screen.queryByRole("button", { name: /Emma/ })).not.toBeOnTheScreen()
})

test("an existing child joins the class without being added again", async () => {
	mockRoute("get", "/schools", () => ({ schools: [school] }))
	mockRoute("get", "/classes", () => ({ classes: [{ ...schoolClass, requiresApproval: true }] }))
	const requests = mockRoute("post", "/children/{child_id}/placements", () => buildPlacement())
	await renderScreen("JoinClass", { params: { code: CODE }, entities: [child] })

	await pressByRole("button", /Emma/)
	await screen.findByRole("radio", { name: /3A/, checked: true })
	await pressByRole("button", "Bli med")

	await screen.findByRole("button", { name: "Ferdig" })
	expect(requests[0]?.body).toMatchObject({ schoolId: school.id, grade: 3, className: "A" })
})
