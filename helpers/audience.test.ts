import { buildClassSummary } from "@/test/factories/classes"
import { buildAudience } from "@/test/factories/posts"
import type { Audience } from "@/types/api"
import { formatAudience, toAudienceInput, toAudienceSelection } from "./audience"

const emptySelection = { schoolId: "912345678", classIds: [], grades: [] }

function buildClasses(...labels: string[]) {
	return labels.map((label) => buildClassSummary({ label }))
}

test.each(["classes", "grades"] as const)(
	"an empty selection of %s is not sent as the whole school",
	(scope) => {
		expect(toAudienceInput({ ...emptySelection, scope })).toEqual({})
	},
)

test("the whole school is sent as schoolId alone", () => {
	expect(toAudienceInput({ ...emptySelection, scope: "school" })).toEqual({ schoolId: "912345678" })
})

test("an audience with both classes and grades is saved unchanged", () => {
	const audience = { ...buildAudience(), grades: [4] }
	const { schoolId, classIds, grades } = audience

	expect(toAudienceInput(toAudienceSelection(audience))).toEqual({ schoolId, classIds, grades })
})

test("a friend group is not saved as its whole class", () => {
	const audience = { ...buildAudience(), friendGroupId: "group", friendGroupNumber: 2 }

	expect(toAudienceInput(toAudienceSelection(audience))).toEqual({ friendGroupId: "group" })
})

test.each<[string, Partial<Audience>]>([
	["3A og 3B", { classes: buildClasses("3A", "3B") }],
	["4 klasser", { classes: buildClasses("3A", "3B", "3C", "4A") }],
	["3. og 4. trinn", { classes: [], grades: [3, 4] }],
	["Vennegruppe 2", { friendGroupNumber: 2 }],
	["Hele barnehagen", { isWholeSchool: true, schoolKind: "kindergarten" }],
])("formatAudience returns %s", (expectedLabel, overrides) => {
	expect(formatAudience({ ...buildAudience(), ...overrides })).toBe(expectedLabel)
})
