import { buildChild, buildGuardian, buildOwnChild, USER_ID } from "@/test/factories/people"
import type { ChildEntity } from "@/types/api"
import { buildRoster, findDuplicateChild } from "./roster"

const CLASS_ID = "class"
const guardian = buildGuardian()
const ownChild = buildOwnChild({ classIds: [CLASS_ID] })

function findDuplicateWith(overrides: Partial<ChildEntity>) {
	const otherChild = buildChild({
		firstName: "emma",
		lastName: "Solheim",
		classIds: [CLASS_ID],
		guardianIds: [guardian.id],
		...overrides,
	})
	return findDuplicateChild(buildRoster(CLASS_ID, [otherChild, ownChild], [guardian]))
}

test("offers to invite the guardian of a record with the same name and birthday", () => {
	expect(findDuplicateWith({})).toEqual({ ownChild, guardianToInvite: guardian })
})

test("finds no duplicate in a namesake with another birthday", () => {
	expect(findDuplicateWith({ birthday: { day: 1, month: 1 } })).toBeNull()
})

test("finds no duplicate in a twin", () => {
	expect(findDuplicateWith({ firstName: "Ida", isOwn: true, guardianIds: [USER_ID] })).toBeNull()
})

test("points to the unshared record once the user has accepted the invite", () => {
	const duplicate = findDuplicateWith({ isOwn: true, guardianIds: [guardian.id, USER_ID] })

	expect(duplicate).toEqual({ ownChild, guardianToInvite: undefined })
})

test("does not offer to delete the shared record once the other guardian has accepted", () => {
	const sharedChild = { ...ownChild, guardianIds: [USER_ID, guardian.id] }
	const otherChild = { ...ownChild, id: "other", isOwn: false, guardianIds: [guardian.id] }

	expect(
		findDuplicateChild(buildRoster(CLASS_ID, [sharedChild, otherChild], [guardian])),
	).toBeNull()
})
