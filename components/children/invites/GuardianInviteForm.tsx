import { FlashList } from "@shopify/flash-list"
import { useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { OfflineNotice } from "@/components/sync/OfflineNotice"
import { Avatar } from "@/components/ui/Avatar"
import { ChoiceRow } from "@/components/ui/ChoiceRow"
import { EmptyState } from "@/components/ui/EmptyState"
import { ListCardRow } from "@/components/ui/ListCardRow"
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
			id: guardian.id,
			name: getFullName(guardian),
			...describeGuardian(guardian.id),
		}))
	}, [guardians, child.guardianIds, describeGuardian])
	const matches = candidates.filter(({ name, childNames }) =>
		matchesSearch(`${name} ${childNames}`, query),
	)
	const selection = candidates.find(({ id }) => id === guardianId)

	async function handleSubmit() {
		if (await confirmDisclosure({})) onSubmit({ guardianId })
	}

	return (
		<Screen
			header={
				<>
					{header}
					<View className="-mt-px border-b border-border bg-surface px-4 pb-3">
						<SearchField
							value={query}
							placeholder={t("children.invite.search")}
							onChangeText={setQuery}
						/>
					</View>
				</>
			}
			banner={<OfflineNotice variant="strip" />}
			footer={
				selection && (
					<InviteFooter
						childName={child.firstName}
						label={t("children.invite.submitNamed", { name: selection.name })}
						isSubmitting={isSubmitting}
						onSubmit={handleSubmit}
					/>
				)
			}
		>
			<FlashList
				data={matches}
				keyExtractor={({ id }) => id}
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={{ padding: 16 }}
				renderItem={({ item, index }) => (
					<ListCardRow first={index === 0} last={index === matches.length - 1}>
						<ChoiceRow
							title={item.name}
							subtitle={item.summary}
							leading={<Avatar name={item.name} id={item.id} />}
							checked={item.id === guardianId}
							onPress={() => setGuardianId(item.id)}
						/>
					</ListCardRow>
				)}
				ListEmptyComponent={
					guardians && (
						<EmptyState
							illustration="search"
							title={t("children.invite.noGuardiansTitle")}
							message={t("children.invite.noGuardiansMessage")}
						/>
					)
				}
			/>
		</Screen>
	)
}
