import { difference } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useSession } from "@/contexts/SessionContext"
import { includesClass, type AudienceTarget } from "@/helpers/audience"
import { listEntities } from "@/services/database/entities"
import { getValue, setValue } from "@/services/database/values"
import type { ClassEntity } from "@/types/api"
import { useEntities } from "./useEntities"

const STATE_KEY = "nameDisclosureKeys"
const OTHER_AUDIENCE_KEY = "other"

/** Who will see the name. Without any field, it may be anyone whom the user can reach. */
export type NameAudience = AudienceTarget

function isClassInAudience(schoolClass: ClassEntity, audience: NameAudience): boolean {
	const isWholeSchool = !audience.classIds?.length && !audience.grades?.length
	return isWholeSchool
		? schoolClass.schoolId === audience.schoolId
		: includesClass(audience, schoolClass)
}

/** Returns the class ids to acknowledge, or `OTHER_AUDIENCE_KEY` if `audience` has no own class. */
function listDisclosureKeys(classes: ClassEntity[], audience: NameAudience): string[] {
	const currentClasses = classes.filter((schoolClass) => !schoolClass.isReadOnly)
	const targetClasses = currentClasses.filter((schoolClass) =>
		isClassInAudience(schoolClass, audience),
	)
	if (targetClasses.length > 0) {
		return targetClasses.filter(({ isFamilyHidden }) => isFamilyHidden).map(({ id }) => id)
	}
	const isHidden = currentClasses
		.filter(({ schoolId }) => !audience.schoolId || schoolId === audience.schoolId)
		.some(({ isFamilyHidden }) => isFamilyHidden)
	return isHidden ? [OTHER_AUDIENCE_KEY] : []
}

/**
 * Returns a function to await before an action that shows the user's name. It asks the guardian of
 * a hidden child once per class and once for all other audiences, and resolves to whether the action
 * may go ahead.
 */
export function useNameDisclosure(): (audience: NameAudience) => Promise<boolean> {
	const { t } = useTranslation()
	const { database } = useSession()
	const confirm = useConfirm()
	// With these, a family that is not hidden never waits for the database.
	const cachedClasses = useEntities("class")

	return async (audience) => {
		const classes =
			cachedClasses ?? (await database.read((reader) => listEntities(reader, "class")))
		const keys = listDisclosureKeys(classes, audience)
		if (keys.length === 0) return true

		const acknowledgedKeys =
			(await database.read((reader) => getValue<string[]>(reader, "device_state", STATE_KEY))) ?? []
		const newKeys = difference(keys, acknowledgedKeys)
		if (newKeys.length === 0) return true

		const isConfirmed = await confirm({
			title: t("nameDisclosure.title"),
			message: t("nameDisclosure.message"),
			confirmLabel: t("nameDisclosure.confirm"),
			destructive: false,
		})
		if (isConfirmed) {
			await database.write((transaction) =>
				setValue(transaction, "device_state", STATE_KEY, [...acknowledgedKeys, ...newKeys]),
			)
		}
		return isConfirmed
	}
}
