import { StackActions, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"
import { useActiveClasses } from "@/hooks/useActiveClasses"

export function NoRecipientsState() {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const schoolClass = useActiveClasses()?.[0]

	return (
		<EmptyState
			illustration="people"
			title={t("conversations.picker.emptyTitle")}
			message={t("conversations.picker.emptyMessage")}
			action={
				schoolClass && {
					label: t("classInvite.title"),
					icon: "person-add-outline",
					onPress: () =>
						navigation.dispatch(StackActions.replace("ClassInvite", { classId: schoolClass.id })),
				}
			}
		/>
	)
}
