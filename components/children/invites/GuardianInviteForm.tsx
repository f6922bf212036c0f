import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { PersonChoiceList } from "@/components/classes/PersonChoiceList"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { EmptyState } from "@/components/ui/EmptyState"
import { HeaderExtension } from "@/components/ui/HeaderExtension"
import { Screen } from "@/components/ui/Screen"
import { SearchField } from "@/components/ui/SearchField"
import { getFullName, sortByName } from "@/helpers/names"
import { matchesSearch } from "@/helpers/search"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import { useEntities } from "@/hooks/useEntities"
import { useNameDisclosure } from "@/hooks/useNameDisclosure"
import { InviteFooter } from "./InviteFooter"
import type { InviteFormProps } from "./types"

interface GuardianInviteFormProps extends InviteFormProps {
	initialGuardianId?: string
}

export function GuardianInviteForm({
	header,
	child,
	initialGuardianId,
	isSubmitting,
	onSubmit,
}: GuardianInviteFormProps) {
	const { t } = useTranslation()
	const guardians = useEntities("guardian")
	const describeGuardian = useDescribeGuardian()
	const confirmDisclosure = useNameDisclosure()
	const [query, setQuery] = useState("")
	const [guardianId, setGuardianId] = useState(initialGuardianId)

	const candidates = useMemo(() => {
		const invitableGuardians = (guardians ?? []).filter(
			({ id, canMessage }) => canMessage && !child.guardianIds.includes(id),
		)
		return sortByName(invitableGuardians, getFullName).map((guardian) => ({
			...guardian,
			searchText: `${getFullName(guardian)} ${describeGuardian(guardian.id).childNames}`,
		}))
	}, [guardians, child.guardianIds, describeGuardian])
	const matches = candidates.filter(({ searchText }) => matchesSearch(searchText, query))
	const selection = candidates.find(({ id }) => id === guardianId)

	async function handleSubmit() {
		if (await confirmDisclosure({})) onSubmit({ guardianId })
	}

	return (
		<Screen
			header={
				<>
					{header}
					<HeaderExtension>
						<SearchField
							value={query}
							placeholder={t("children.invite.search")}
							onChangeText={setQuery}
						/>
					</HeaderExtension>
				</>
			}
			banner={<OfflineNotice variant="strip" />}
			footer={
				selection && (
					<InviteFooter
						childName={child.firstName}
						label={t("children.invite.submitNamed", { name: getFullName(selection) })}
						isSubmitting={isSubmitting}
						onSubmit={handleSubmit}
					/>
				)
			}
		>
			{guardians && (
				<PersonChoiceList
					people={matches}
					selectedId={guardianId}
					emptyState={
						<EmptyState
							illustration="search"
							title={t("children.invite.noGuardiansTitle")}
							message={t("children.invite.noGuardiansMessage")}
						/>
					}
					onSelect={setGuardianId}
				/>
			)}
		</Screen>
	)
}
