import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { EmptyState } from "@/components/ui/EmptyState"
import type { PlacementEntity } from "@/types/api"

interface LockedClassStateProps {
	placement: PlacementEntity
}

export function LockedClassState({ placement }: LockedClassStateProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const { origin, childId, schoolClass } = placement

	return (
		<EmptyState
			illustration="locked"
			title={t(`classList.locked.${origin}.title`)}
			message={t(`classList.locked.${origin}.message`, { className: schoolClass.label })}
			action={{
				label: t(`classList.locked.${origin}.action`),
				onPress: () => navigation.navigate("ChildDetail", { childId }),
			}}
		/>
	)
}
