import { buildCouncilRole, buildMatter } from "@/test/factories/council"
import { buildPerson, USER_ID } from "@/test/factories/people"
import {
	formatRoleSummary,
	formatStatusTabLabel,
	listEligiblePeople,
	listMattersByStatus,
} from "./council"

const kari = buildPerson()
const ola = buildPerson({ firstName: "Ola", lastName: "Berg" })
const boardRole = buildCouncilRole({ person: ola })

describe("listMattersByStatus", () => {
	test("puts the matter that got the status last first", () => {
		const closedFirst = buildMatter({
			status: "closed",
			createdAt: "2026-09-20T08:00:00Z",
			statusChangedAt: "2026-10-01T08:00:00Z",
		})
		const closedLast = buildMatter({ status: "closed", statusChangedAt: "2026-11-01T08:00:00Z" })

		expect(listMattersByStatus([closedFirst, buildMatter(), closedLast], "closed")).toEqual([
			closedLast,
			closedFirst,
		])
	})
})

describe("formatStatusTabLabel", () => {
	test.each([
		["proposed", "Foreslått · 2"],
		["active", "Aktive"],
		["closed", "Avsluttet"],
	] as const)("labels %s as %s", (status, expected) => {
		const matters = [buildMatter(), buildMatter(), buildMatter({ status: "closed" })]

		expect(formatStatusTabLabel(matters, status)).toBe(expected)
	})
})

describe("formatRoleSummary", () => {
	test("says that there is no board", () => {
		expect(formatRoleSummary([buildCouncilRole({ role: "member" })], USER_ID)).toBe(
			"Ikke noe styre ennå",
		)
	})

	test("names the contact of two classes once", () => {
		const contactRoles = ["3a", "5b"].map((classId) =>
			buildCouncilRole({ role: "classContact", classId, person: kari }),
		)

		expect(formatRoleSummary([boardRole, ...contactRoles], USER_ID)).toBe(
			"Din kontakt: Kari Hansen",
		)
	})

	test("does not name the user as their own contact", () => {
		const ownRole = buildCouncilRole({ role: "classContact", classId: "3a", person: kari })

		expect(formatRoleSummary([boardRole, ownRole], kari.id)).toBe("1 styremedlem")
	})
})

describe("listEligiblePeople", () => {
	const { schoolId } = boardRole
	const candidates = [
		{ person: ola, classIds: ["3a", "5b"] },
		{ person: kari, classIds: [] },
	]

	test("leaves out those who have the role", () => {
		expect(listEligiblePeople(candidates, [boardRole], { schoolId, role: "board" })).toEqual([kari])
	})

	test("offers the class's guardians as its contact, also one who is another class's contact", () => {
		const roles = [buildCouncilRole({ role: "classContact", classId: "5b", person: ola })]

		expect(
			listEligiblePeople(candidates, roles, { schoolId, role: "classContact", classId: "3a" }),
		).toEqual([ola])
	})

	test("does not offer a board member as a member, which would end their board seat", () => {
		expect(listEligiblePeople(candidates, [boardRole], { schoolId, role: "member" })).toEqual([
			kari,
		])
	})
})
