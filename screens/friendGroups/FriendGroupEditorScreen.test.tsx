import { screen } from "@testing-library/react-native"
import { buildClass } from "@/test/factories/classes"
import { buildFriendGroupRound } from "@/test/factories/friendGroups"
import { buildChild } from "@/test/factories/people"
import { pressByRole } from "@/test/support/interactions"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const schoolClass = buildClass()
const round = buildFriendGroupRound([["Emma", "unlisted"], ["Leo"]])
const children = ["Emma", "Leo", "Ida"].map((name) =>
	buildChild({ id: name, firstName: name, classIds: [schoolClass.id] }),
)

beforeEach(async () => {
	mockRoute("get", "/classes/{class_id}/friend-group-history", () => ({ groups: [["Ida", "Leo"]] }))
	await renderScreen("FriendGroupEditor", {
		params: { classId: schoolClass.id, roundId: round.id },
		entities: [schoolClass, round, ...children],
	})
	await pressByRole("button", "Ida")
	await pressByRole("button", "Flytt hit: Vennegruppe 2")
})

test("counts and names the pair that a move repeats", async () => {
	expect(await screen.findByText("1 par har vært i samme gruppe før")).toBeVisible()
	expect(screen.getByText("Leo og Ida har vært i samme gruppe før.")).toBeVisible()
})

test("saves a newcomer, and omits a child that has left the class list", async () => {
	const requests = mockRoute("put", "/friend-group-rounds/{round_id}", () => round)

	await pressByRole("button", "Lagre")
	await screen.findByRole("heading", { name: "Vennegrupper" })

	expect(requests[0]?.body).toEqual({ groups: [["Emma"], ["Leo", "Ida"]] })
})
