import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { useEntities } from "@/hooks/useEntities"
import type { ClassEntity } from "@/types/api"

interface InviteClassPromptProps {
	classes: ClassEntity[]
}

/** Leads to the class invite of each of `classes` that lists no other family. */
export function InviteClassPrompt({ classes }: InviteClassPromptProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const children = useEntities("child")
	const emptyClasses = classes.filter(({ id }) =>
		children?.every(({ isOwn, classIds }) => isOwn || !classIds.includes(id)),
	)
	if (emptyClasses.length === 0) return null

	return (
		<ListCard>
			{emptyClasses.map(({ id, label }) => (
				<ListItem
					key={id}
					title={t("classInvite.emptyTitle", { className: label })}
					subtitle={t("classInvite.emptyMessage")}
					leading={<IconTile icon="qr-code" tone="accent" />}
					onPress={() => navigation.navigate("ClassInvite", { classId: id })}
				/>
			))}
		</ListCard>
	)
}
