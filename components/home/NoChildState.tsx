import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

export function NoChildState() {
	const { t } = useTranslation()
	const navigation = useNavigation()

	return (
		<EmptyState
			illustration="satchel"
			title={t("home.noChildTitle")}
			message={t("home.noChildMessage")}
			action={{
				label: t("children.add"),
				icon: "add",
				onPress: () => navigation.navigate("AddChild"),
			}}
		>
			<Button
				variant="text"
				label={t("home.haveInviteCode")}
				onPress={() => navigation.navigate("JoinClass")}
			/>
		</EmptyState>
	)
}
