import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { Share } from "react-native"
import { navigationRef } from "@/navigation/stack"
import { buildPlacement } from "@/test/factories/classes"
import { buildInvite } from "@/test/factories/invites"
import { buildGuardian, buildOwnChild, USER_ID } from "@/test/factories/people"
import { pressByRole } from "@/test/support/interactions"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"
import type { ChildEntity } from "@/types/api"
import type { Entity } from "@/types/entities"

const child = buildOwnChild()
const sent = { childId: child.id, phone: "+4791234568", code: "012345", invitee: null }

function renderChild(changes: Partial<ChildEntity> = {}, entities: Entity[] = []) {
	return renderScreen("ChildDetail", {
		params: { childId: child.id },
		entities: [{ ...child, ...changes }, ...entities],
	})
}

function waitForRoute(name: string) {
	return waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name))
}

test("the switch shows only the user's own hide flag", async () => {
	await renderChild({ hidden: true, isHiddenByMe: false })

	expect(await screen.findByText(/En annen foresatt har skjult Emma/)).toBeOnTheScreen()
	expect(screen.getByRole("switch", { name: "Skjul barnet" })).not.toBeChecked()
})

test("showing a hidden child requires confirmation", async () => {
	const requests = mockRoute("patch", "/children/{child_id}", () => child)
	await renderChild({ hidden: true, isHiddenByMe: true })

	await pressByRole("switch", "Skjul barnet")
	expect(requests).toEqual([])
	await pressByRole("button", "Vis barnet")

	await screen.findByRole("switch", { checked: false })
	expect(requests).toMatchObject([{ body: { hidden: false } }])
})

test("editing the name keeps the birth date", async () => {
	const requests = mockRoute("patch", "/children/{child_id}", () => child)
	await renderChild()

	await pressByRole("button", "Rediger barn")
	fireEvent.changeText(await screen.findByLabelText("Fornavn"), "Emmy")
	await pressByRole("button", "Lagre")

	await waitForRoute("ChildDetail")
	expect(requests[0]?.body).toEqual({
		firstName: "Emmy",
		lastName: "Solheim",
		birthDate: "2018-08-27",
	})
})

test("closing the editor with unsaved changes requires confirmation", async () => {
	await renderChild()
	await pressByRole("button", "Rediger barn")
	fireEvent.changeText(await screen.findByLabelText("Fornavn"), "Emmy")

	await pressByRole("button", "Lukk")

	expect(await screen.findByText("Forkaste det du har skrevet?")).toBeOnTheScreen()
	expect(navigationRef.getCurrentRoute()?.name).toBe("ChildEditor")
})

test("the only guardian can delete the child", async () => {
	const requests = mockRoute("delete", "/children/{child_id}", () => {})
	await renderChild()

	await pressByRole("button", "Slett Emma fra Ransel")
	await pressByRole("button", "Slett barnet")

	await waitForRoute("Home")
	expect(requests).toMatchObject([{ params: { child_id: child.id } }])
})

test.each([
	["active", /Du beholder tilgangen til klassen/],
	["past", /Du mister oppslagene/],
	["pending", /Du mister oppslagene/],
] as const)(
	"with a duplicate that is %s in the class, deleting says %s",
	async (status, expectedText) => {
		const duplicate = buildOwnChild()
		const placement = buildPlacement({ childId: child.id })
		const { schoolClass } = placement
		await renderChild({}, [
			duplicate,
			placement,
			buildPlacement({ childId: duplicate.id, schoolClass, status }),
		])

		await pressByRole("button", "Slett Emma fra Ransel")

		expect(await screen.findByText(expectedText)).toBeOnTheScreen()
	},
)

test("one of two guardians ends only their own guardianship", async () => {
	const coGuardian = buildGuardian()
	const requests = mockRoute("delete", "/children/{child_id}/guardians/me", () => {})
	await renderChild({ guardianIds: [USER_ID, coGuardian.id] }, [coGuardian])

	await pressByRole("button", "Fjern meg som foresatt")
	await pressByRole("button", "Fjern meg")

	await waitForRoute("Home")
	expect(requests).toMatchObject([{ params: { child_id: child.id } }])
})

test("a pending request can be withdrawn", async () => {
	const placement = buildPlacement({ childId: child.id, status: "pending" })
	const requests = mockRoute("delete", "/placements/{placement_id}", () => {})
	await renderChild({}, [placement])

	await pressByRole("button", "Trekk forespørselen")
	await pressByRole("button", "Ja, trekk den")

	await waitFor(() =>
		expect(screen.queryByText("Emma venter på godkjenning")).not.toBeOnTheScreen(),
	)
	expect(requests).toMatchObject([{ params: { placement_id: placement.id } }])
})

test("the shared invite has the code, and not the child's name", async () => {
	const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" })
	await renderChild({}, [buildInvite({ sent })])

	await pressByRole("button", "Del koden")

	expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("012345") })
	expect(share).toHaveBeenCalledWith({ message: expect.not.stringContaining("Emma") })
})

test("an invite can be revoked", async () => {
	const invite = buildInvite({ sent })
	const requests = mockRoute("delete", "/invites/{invite_id}", () => {})
	await renderChild({}, [invite])

	await pressByRole("button", "Trekk tilbake")
	await pressByRole("button", "Trekk invitasjonen")

	await waitFor(() => expect(screen.queryByText("012345")).not.toBeOnTheScreen())
	expect(requests).toMatchObject([{ params: { invite_id: invite.id } }])
})

test("an expired invite is not listed", async () => {
	const expiredInvite = buildInvite({
		sent: { ...sent, code: "999999" },
		expiresAt: "2020-01-01T00:00:00Z",
	})
	await renderChild({}, [buildInvite({ sent }), expiredInvite])

	await screen.findByText("012345")
	expect(screen.queryByText("999999")).not.toBeOnTheScreen()
})
