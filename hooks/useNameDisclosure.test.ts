import { act, screen } from "@testing-library/react-native"
import { buildFamily } from "@/test/factories/classes"
import { pressByRole } from "@/test/support/interactions"
import { renderHookSignedIn } from "@/test/support/render"
import { useNameDisclosure, type NameAudience } from "./useNameDisclosure"

const { schoolClass, entities } = buildFamily({ isFamilyHidden: true })
const { schoolId } = schoolClass
const classAudience = { classIds: [schoolClass.id] }

async function acknowledgeAudience(audience: NameAudience) {
	const { result } = await renderHookSignedIn(useNameDisclosure, { entities })
	const confirmation = result.current(audience)
	await pressByRole("button", "Fortsett")
	await act(() => confirmation)
	return result.current
}

test.each([
	["a direct message", {}],
	["another class", { schoolId, classIds: ["otherClassId"] }],
	["another grade", { schoolId, grades: [7] }],
])("asks for the own class after %s was acknowledged", async (_, audience) => {
	const confirmDisclosure = await acknowledgeAudience(audience)

	void confirmDisclosure(classAudience)

	expect(await screen.findByText("Navnet ditt blir synlig")).toBeOnTheScreen()
})

test("does not ask for the own class after the whole school was acknowledged", async () => {
	const confirmDisclosure = await acknowledgeAudience({ schoolId })

	expect(await confirmDisclosure(classAudience)).toBe(true)
})
