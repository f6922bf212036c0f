import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"
import type { IllustrationName } from "@/components/ui/Illustration"
import { useOwnChildren } from "@/hooks/useOwnChildren"

interface NoClassStateProps {
	illustration?: IllustrationName
}

/** The empty state for a user who has no active class to read or post in. */
export function NoClassState({ illustration = "satchel" }: NoClassStateProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const hasChild = !!useOwnChildren()?.length

	return (
		<EmptyState
			illustration={illustration}
			title={t("posts.noClassTitle")}
			message={t("posts.noClassMessage")}
			action={
				hasChild
					? { label: t("posts.seeChildren"), onPress: () => navigation.navigate("Children") }
					: {
							label: t("children.add"),
							icon: "add",
							onPress: () => navigation.navigate("AddChild"),
						}
			}
		/>
	)
}
