import { fireEvent, screen } from "@testing-library/react-native"
import { buildFamily } from "@/test/factories/classes"
import { buildGuardian, buildOwnChild } from "@/test/factories/people"
import { pressByRole } from "@/test/support/interactions"
import { renderScreen } from "@/test/support/renderScreen"

test.each([
	["a number with seven digits", "9123456", /Et norsk nummer har 8 siffer/],
	["the user's own number", "912 34 567", /Dette er ditt eget nummer/],
])("%s is rejected with the reason", async (_, phone, expectedMessage) => {
	const child = buildOwnChild()
	await renderScreen("InviteGuardian", { params: { childId: child.id }, entities: [child] })

	fireEvent.changeText(await screen.findByLabelText("Mobilnummeret til den du inviterer"), phone)
	await pressByRole("button", "Inviter")

	expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

test("a hidden family is asked before it invites a guardian from the class list", async () => {
	const { child, entities } = buildFamily({ isFamilyHidden: true })
	const guardian = buildGuardian()
	await renderScreen("InviteGuardian", {
		params: { childId: child.id, guardianId: guardian.id },
		entities: [...entities, guardian],
	})

	await pressByRole("button", /^Inviter Kari/)

	expect(await screen.findByText("Navnet ditt blir synlig")).toBeOnTheScreen()
})
