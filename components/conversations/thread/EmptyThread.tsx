import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"
import { ScrollContent } from "@/components/ui/ScrollContent"
import type { ConversationEntity } from "@/types/api"

interface EmptyThreadProps {
	conversation: ConversationEntity
}

export function EmptyThread({ conversation: { kind, isReadOnly } }: EmptyThreadProps) {
	const { t } = useTranslation()

	return (
		<ScrollContent>
			{isReadOnly ? (
				<EmptyState illustration="messages" title={t("conversations.thread.empty.readOnly")} />
			) : (
				<EmptyState
					illustration="messages"
					title={t("conversations.list.noMessages")}
					message={t(`conversations.thread.empty.${kind}`)}
				/>
			)}
		</ScrollContent>
	)
}
