import { setLanguage } from "@/lib/i18n"
import { buildClass } from "@/test/factories/classes"
import { buildChild, buildGuardian } from "@/test/factories/people"
import { createGuardianDescriber } from "./guardianDescription"

const pastClass = buildClass({ label: "2A", schoolYear: 2025, isReadOnly: true })
const currentClass = buildClass({ label: "3A" })
const department = buildClass({
	label: "Blåbær",
	schoolId: "987654321",
	schoolName: "Tussi barnehage",
})
const guardian = buildGuardian()
const directoryGuardian = buildGuardian({ schoolIds: [currentClass.schoolId] })
const guardianIds = [guardian.id]

const describeGuardian = createGuardianDescriber(
	[guardian, directoryGuardian],
	[
		buildChild({ firstName: "Sofie", classIds: [pastClass.id, currentClass.id], guardianIds }),
		buildChild({ firstName: "Emil", classIds: [department.id], guardianIds }),
	],
	[pastClass, currentClass, department],
)

beforeEach(() => setLanguage("nb"))

test("names each child with its current class", () => {
	expect(describeGuardian(guardian.id).summary).toBe("Foresatt til Emil i Blåbær og Sofie i 3A")
})

test("names the class of twins once", () => {
	const twins = ["Ida", "Leo"].map((firstName) =>
		buildChild({ firstName, classIds: [currentClass.id], guardianIds }),
	)

	const { summary } = createGuardianDescriber([guardian], twins, [currentClass])(guardian.id)

	expect(summary).toBe("Foresatt til Ida og Leo i 3A")
})

test("names only the children in the given class", () => {
	expect(describeGuardian(guardian.id, pastClass.id)).toEqual({
		childNames: "Sofie",
		summary: "Foresatt til Sofie i 2A",
		summaryWithSchool: "Foresatt til Sofie i 2A · Eksempel skole",
	})
})

test("names the school of a guardian whose children are not visible", () => {
	expect(describeGuardian(directoryGuardian.id).summary).toBe("Foresatt ved Eksempel skole")
})

test("returns empty text for an unknown id", () => {
	expect(describeGuardian("unknown")).toEqual({
		childNames: "",
		summary: "",
		summaryWithSchool: "",
	})
})
