import type { SheetAction } from "@/components/ui/ActionSheet"
import { AppText } from "@/components/ui/AppText"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useDescribeGuardian } from "@/hooks/useDescribeGuardian"
import { useIsOnline } from "@/hooks/useIsOnline"
import type { CouncilEntity, CouncilRoleEntity } from "@/types/api"
import { RoleRow } from "./RoleRow"

interface RoleSectionProps {
	council: CouncilEntity
	title: string
	roles: CouncilRoleEntity[]
	emptyMessage?: string
	/** Rows that add a holder. They are disabled while offline. */
	actions: SheetAction[]
}

export function RoleSection({ council, title, roles, emptyMessage, actions }: RoleSectionProps) {
	const isOnline = useIsOnline()
	const describeGuardian = useDescribeGuardian()

	return (
		<>
			<SectionTitle title={title} />
			<ListCard>
				{roles.length === 0 && !!emptyMessage && (
					<AppText color="muted" className="py-3.5">
						{emptyMessage}
					</AppText>
				)}
				{roles.map((role) => (
					<RoleRow
						key={role.id}
						council={council}
						role={role}
						description={describeGuardian(role.person.id, role.classId).summary}
					/>
				))}
				{actions.map(({ label, icon, onPress }) => (
					<ListItem
						key={label}
						title={label}
						titleColor="primary"
						leading={<IconTile round icon={icon} />}
						showChevron={false}
						disabled={!isOnline}
						onPress={onPress}
					/>
				))}
			</ListCard>
		</>
	)
}
