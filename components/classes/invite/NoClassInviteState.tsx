import { useTranslation } from "react-i18next"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useMutation } from "@/hooks/useMutation"
import type { ClassEntity } from "@/types/api"

interface NoClassInviteStateProps {
	schoolClass: ClassEntity
}

export function NoClassInviteState({ schoolClass }: NoClassInviteStateProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const creation = useMutation((api) =>
		api.PUT("/classes/{class_id}/invite", { params: { path: { class_id: schoolClass.id } } }),
	)

	return (
		<>
			<EmptyState
				illustration="people"
				title={t("classInvite.emptyTitle", { className: schoolClass.label })}
				message={t("classInvite.emptyMessage")}
			>
				<Button
					className="mt-3"
					icon="qr-code"
					label={t("classInvite.create")}
					loading={creation.isMutating}
					disabled={!isOnline}
					onPress={creation.mutate}
				/>
			</EmptyState>
			<OfflineNotice />
		</>
	)
}
