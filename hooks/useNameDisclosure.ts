import { useTranslation } from "react-i18next"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useSession } from "@/contexts/SessionContext"
import { listEntities } from "@/services/database/entities"
import { getValue, setValue } from "@/services/database/values"
import type { ClassEntity } from "@/types/api"

const STATE_KEY = "nameDisclosureClassIds"

/** Who will see the name. Without either field, it may be anyone whom the user can reach. */
export interface NameAudience {
	classIds?: string[]
	schoolId?: string
}

function listAffectedClasses(classes: ClassEntity[], audience: NameAudience): ClassEntity[] {
	const currentClasses = classes.filter((schoolClass) => !schoolClass.isReadOnly)
	const targetClasses = currentClasses.filter(({ id }) => audience.classIds?.includes(id))
	if (targetClasses.length > 0) return targetClasses
	return currentClasses.filter(
		({ schoolId }) => !audience.schoolId || schoolId === audience.schoolId,
	)
}

/**
 * Returns a function to await before an action that shows the user's name. It asks the guardian of
 * a hidden child once per class, and resolves to whether the action may go ahead.
 */
export function useNameDisclosure(): (audience: NameAudience) => Promise<boolean> {
	const { t } = useTranslation()
	const { database } = useSession()
	const confirm = useConfirm()

	return async (audience) => {
		const [classes, acknowledgedIds] = await database.read((reader) =>
			Promise.all([
				listEntities(reader, "class"),
				getValue<string[]>(reader, "device_state", STATE_KEY).then((ids) => ids ?? []),
			]),
		)
		const newIds = listAffectedClasses(classes, audience)
			.filter(({ id, isFamilyHidden }) => isFamilyHidden && !acknowledgedIds.includes(id))
			.map(({ id }) => id)
		if (newIds.length === 0) return true

		const isConfirmed = await confirm({
			title: t("nameDisclosure.title"),
			message: t("nameDisclosure.message"),
			confirmLabel: t("nameDisclosure.confirm"),
			destructive: false,
		})
		if (isConfirmed) {
			await database.write((transaction) =>
				setValue(transaction, "device_state", STATE_KEY, [...acknowledgedIds, ...newIds]),
			)
		}
		return isConfirmed
	}
}
