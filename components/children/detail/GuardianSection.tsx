import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { GuardianSheet } from "@/components/classes/GuardianSheet"
import { Avatar } from "@/components/ui/Avatar"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { Tag } from "@/components/ui/Tag"
import { getFullName } from "@/helpers/names"
import { useCoGuardians } from "@/hooks/useCoGuardians"
import { useSentInvites } from "@/hooks/useInvites"
import { useProfile } from "@/hooks/useProfile"
import type { ChildEntity } from "@/types/api"
import { SentInviteItem } from "../invites/SentInviteItem"
import { ActionRow } from "./ActionRow"

interface GuardianSectionProps {
	child: ChildEntity
}

export function GuardianSection({ child }: GuardianSectionProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const profile = useProfile()
	const coGuardians = useCoGuardians(child)
	const invites = useSentInvites(child.id)
	const [openGuardianId, setOpenGuardianId] = useState<string | null>(null)

	return (
		<>
			<SectionTitle title={t("children.detail.guardians")} />
			<ListCard>
				<ListItem
					title={getFullName(profile)}
					leading={<Avatar name={getFullName(profile)} id={profile.id} />}
				>
					<Tag label={t("children.detail.you")} />
				</ListItem>
				{coGuardians.map((guardian) => (
					<ListItem
						key={guardian.id}
						title={getFullName(guardian)}
						leading={<Avatar name={getFullName(guardian)} id={guardian.id} />}
						onPress={() => setOpenGuardianId(guardian.id)}
					/>
				))}
				{invites?.map((invite) => (
					<SentInviteItem key={invite.id} invite={invite} />
				))}
				<ActionRow
					icon="person-add-outline"
					label={t("children.invite.title")}
					onPress={() => navigation.navigate("InviteGuardian", { childId: child.id })}
				/>
			</ListCard>
			<GuardianSheet guardianId={openGuardianId} onClose={() => setOpenGuardianId(null)} />
		</>
	)
}
