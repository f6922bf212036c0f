import { useTranslation } from "react-i18next"
import type { TitledConversation } from "@/helpers/conversations"
import { formatSchoolYear } from "@/helpers/placements"
import { useDescribeGuardian } from "./useDescribeGuardian"

/** "41 foresatte", "5 deltakere" or "Foresatt til Sofie i 3A" */
export function useConversationSubtitle({
	peer,
	schoolClass,
	members,
}: TitledConversation): string {
	const { t } = useTranslation()
	const describeGuardian = useDescribeGuardian()

	if (peer) return describeGuardian(peer.id).summary
	if (!schoolClass) return t("conversations.memberCount", { count: members.length })
	const countLabel = t("conversations.guardianCount", { count: members.length })
	return schoolClass.isReadOnly
		? `${countLabel} · ${formatSchoolYear(schoolClass.schoolYear)}`
		: countLabel
}
