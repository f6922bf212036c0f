import { useTranslation } from "react-i18next"
import { PendingRequestsItem } from "@/components/children/approvals/PendingRequestsItem"
import { ClassInviteCard } from "@/components/classes/invite/ClassInviteCard"
import { NoClassInviteState } from "@/components/classes/invite/NoClassInviteState"
import { RevokeClassInviteButton } from "@/components/classes/invite/RevokeClassInviteButton"
import { ShareClassInviteButton } from "@/components/classes/invite/ShareClassInviteButton"
import { NoClassState } from "@/components/posts/NoClassState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { ListCard } from "@/components/ui/ListCard"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { useSession } from "@/contexts/SessionContext"
import { getOpenClassInvite } from "@/helpers/invites"
import { formatClassAndSchool } from "@/helpers/placements"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { usePendingRequests } from "@/hooks/usePendingRequests"
import type { RootScreenProps } from "@/types/navigation"

export function ClassInviteScreen({ route }: RootScreenProps<"ClassInvite">) {
	const { t } = useTranslation()
	const { classId } = route.params
	const { refresh } = useSession()
	const classes = useActiveClasses()
	const requests = usePendingRequests()?.filter(({ request }) => request.classId === classId) ?? []
	const schoolClass = classes?.find(({ id }) => id === classId)
	const invite = schoolClass && getOpenClassInvite(schoolClass)

	return (
		<Screen
			header={
				<ScreenHeader
					title={t("classInvite.title")}
					subtitle={schoolClass && formatClassAndSchool(schoolClass)}
				/>
			}
			banner={<SyncBanner />}
			footer={invite && <ShareClassInviteButton schoolClass={schoolClass} invite={invite} />}
		>
			<ScrollContent onRefresh={refresh}>
				{!schoolClass && (
					<FirstLoadFallback isReading={!classes} skeleton="cards">
						<NoClassState />
					</FirstLoadFallback>
				)}
				{schoolClass && !invite && <NoClassInviteState schoolClass={schoolClass} />}
				{invite && <ClassInviteCard invite={invite} />}
				{requests.length > 0 && (
					<ListCard>
						<PendingRequestsItem requests={requests} />
					</ListCard>
				)}
				{schoolClass && <Notice icon="shield-checkmark" message={t("classInvite.approvalNote")} />}
				{invite && <RevokeClassInviteButton classId={classId} />}
			</ScrollContent>
		</Screen>
	)
}
