import { useTranslation } from "react-i18next"
import { ClassVerificationRow } from "@/components/council/ClassVerificationRow"
import { CouncilFallback } from "@/components/council/CouncilFallback"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { ErrorState } from "@/components/ui/ErrorState"
import { ListCard } from "@/components/ui/ListCard"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { useCouncil } from "@/hooks/useCouncils"
import { useStoredResource } from "@/hooks/useStoredResource"
import type { RootScreenProps } from "@/types/navigation"

export function CouncilClassesScreen({ route }: RootScreenProps<"CouncilClasses">) {
	const { t } = useTranslation()
	const { schoolId } = route.params
	const council = useCouncil(schoolId)
	const {
		data,
		errorMessage,
		retry: refetch,
	} = useStoredResource(
		`classVerifications:${schoolId}`,
		(api) =>
			api.GET("/schools/{school_id}/class-verifications", {
				params: { path: { school_id: schoolId } },
			}),
		{ version: council },
	)
	if (!council) return <CouncilFallback isReading={council === undefined} />

	const placeholder = errorMessage ? (
		<ErrorState message={errorMessage} onRetry={refetch} />
	) : (
		<SkeletonList />
	)

	return (
		<Screen
			header={
				<ScreenHeader
					title={t(`council.verification.title.${council.schoolKind}`)}
					subtitle={council.schoolName}
				/>
			}
			banner={<OfflineNotice variant="strip" />}
		>
			<ScrollContent>
				<AppText variant="caption" color="muted" className="px-1">
					{t("council.verification.explanation")}
				</AppText>
				{!council.canVerifyClasses && (
					<Notice icon="lock-closed" message={t("council.verification.locked")} />
				)}
				{data ? (
					<ListCard>
						{data.classes.map((schoolClass) => (
							<ClassVerificationRow
								key={schoolClass.id}
								schoolClass={schoolClass}
								canVerify={council.canVerifyClasses}
								onVerified={refetch}
							/>
						))}
					</ListCard>
				) : (
					placeholder
				)}
			</ScrollContent>
		</Screen>
	)
}
