import { screen } from "@testing-library/react-native"
import { navigationRef } from "@/navigation/stack"
import { buildFamily, buildPlacement, buildPlacementRequest } from "@/test/factories/classes"
import { buildChild, buildOwnChild, buildPerson } from "@/test/factories/people"
import { pressByRole } from "@/test/support/interactions"
import { renderScreen } from "@/test/support/renderScreen"

test("a family that awaits approval can open its request", async () => {
	const child = buildOwnChild()
	const placement = buildPlacement({ childId: child.id, status: "pending" })
	await renderScreen("Home", { entities: [child, placement] })
	await screen.findByRole("heading", { name: "Venter på godkjenning" })

	await pressByRole("button", /3A · Eksempel skole/)

	expect(await screen.findByRole("button", { name: "Trekk forespørselen" })).toBeOnTheScreen()
})

test("the requests of twins count as one family", async () => {
	const { entities, schoolClass } = buildFamily()
	const request = { classId: schoolClass.id, requester: buildPerson() }

	await renderScreen("Home", {
		entities: [...entities, buildPlacementRequest(request), buildPlacementRequest(request)],
	})

	expect(await screen.findByText("1 familie venter på godkjenning")).toBeOnTheScreen()
})

test("the only family in a class is led to the class invite", async () => {
	const { entities, schoolClass } = buildFamily()
	await renderScreen("Home", { entities })

	await pressByRole("button", /Få med alle i 3A/)

	expect(navigationRef.getCurrentRoute()).toMatchObject({
		name: "ClassInvite",
		params: { classId: schoolClass.id },
	})
})

test("a class with another family has no invite prompt", async () => {
	const { entities, schoolClass } = buildFamily()
	const classmate = buildChild({ classIds: [schoolClass.id] })

	await renderScreen("Home", { entities: [...entities, classmate] })

	await screen.findByText("Det som skjer")
	expect(screen.queryByText("Få med alle i 3A")).not.toBeOnTheScreen()
})
