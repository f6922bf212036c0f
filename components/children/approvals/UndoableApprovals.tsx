import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useEntities } from "@/hooks/useEntities"
import { dayjs } from "@/lib/dayjs"
import { ApprovalRow } from "./ApprovalRow"

export function UndoableApprovals() {
	const { t } = useTranslation()
	const requests = useEntities("placementRequest") ?? []
	const approvals = requests.flatMap((request) => {
		const { undoDeadline } = request
		return undoDeadline && dayjs().isBefore(undoDeadline) ? [{ request, undoDeadline }] : []
	})
	if (approvals.length === 0) return null

	return (
		<>
			<SectionTitle title={t("children.approvals.title")} />
			<ListCard>
				{approvals.map((approval) => (
					<ApprovalRow key={approval.request.id} {...approval} />
				))}
			</ListCard>
		</>
	)
}
