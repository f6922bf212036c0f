import { compact } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { formatNames, getFullName } from "@/helpers/names"
import type { ChildEntity } from "@/types/api"
import { useCoGuardians } from "./useCoGuardians"

/** Returns the text that says who learns of the child's new class, or "" if there is none. */
export function useClassChangeDisclosure(child: ChildEntity): string {
	const { t } = useTranslation()
	const names = formatNames(useCoGuardians(child).map(getFullName))

	return compact([
		names && t("children.change.seenBy", { names }),
		child.hidden && t("children.hide.requestNotice"),
	]).join(" ")
}
