import { useState } from "react"
import { useTranslation } from "react-i18next"
import { PersonChoiceList } from "@/components/classes/PersonChoiceList"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { ErrorState } from "@/components/ui/ErrorState"
import { Notice } from "@/components/ui/Notice"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { ScrollContent } from "@/components/ui/ScrollContent"
import { SearchField } from "@/components/ui/SearchField"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { listEligiblePeople, type RoleTarget } from "@/helpers/council"
import { getFullName } from "@/helpers/names"
import { matchesSearch } from "@/helpers/search"
import { useCouncilRoles } from "@/hooks/useCouncils"
import { useIsOnline } from "@/hooks/useIsOnline"
import { useStoredResource } from "@/hooks/useStoredResource"
import type { Person } from "@/types/api"

interface CandidatePickerProps {
	target: RoleTarget
	title: string
	explanation: string
	submitLabel: string
	isSubmitting: boolean
	onSubmit: (person: Person) => void
}

/** A whole screen on which a board member chooses who gets the role `target`. */
export function CandidatePicker({
	target,
	title,
	explanation,
	submitLabel,
	isSubmitting,
	onSubmit,
}: CandidatePickerProps) {
	const { t } = useTranslation()
	const isOnline = useIsOnline()
	const [query, setQuery] = useState("")
	const [selectedId, setSelectedId] = useState<string>()
	const roles = useCouncilRoles(target.schoolId)
	const { data, errorMessage, retry } = useStoredResource(
		`roleCandidates:${target.schoolId}`,
		(api) =>
			api.GET("/schools/{school_id}/role-candidates", {
				params: { path: { school_id: target.schoolId } },
			}),
	)

	const eligiblePeople = data && roles && listEligiblePeople(data.candidates, roles, target)
	const people = eligiblePeople?.filter((person) => matchesSearch(getFullName(person), query))
	const selectedPerson = people?.find(({ id }) => id === selectedId)
	const scopeHint = target.classId
		? t("council.roles.contactCandidateScope")
		: t("council.roles.candidateScope")

	return (
		<Screen
			header={
				<ScreenHeader variant="close" title={title}>
					<SearchField value={query} onChangeText={setQuery} />
				</ScreenHeader>
			}
			banner={
				isOnline ? (
					<Notice variant="strip" message={explanation} />
				) : (
					<OfflineNotice variant="strip" message={t("council.people.offline")} />
				)
			}
			footer={
				<Button
					label={submitLabel}
					loading={isSubmitting}
					disabled={!isOnline || !selectedPerson}
					onPress={() => selectedPerson && onSubmit(selectedPerson)}
				/>
			}
		>
			{people ? (
				<PersonChoiceList
					people={people}
					selectedId={selectedId}
					emptyState={
						<EmptyState
							illustration="search"
							title={t("council.roles.noCandidates")}
							message={scopeHint}
						/>
					}
					footer={
						<AppText variant="caption" color="muted" className="px-1 pt-3">
							{scopeHint}
						</AppText>
					}
					onSelect={setSelectedId}
				/>
			) : (
				<ScrollContent>
					{errorMessage ? <ErrorState message={errorMessage} onRetry={retry} /> : <SkeletonList />}
				</ScrollContent>
			)}
		</Screen>
	)
}
