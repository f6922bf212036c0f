import { ChildOverview } from "@/components/children/detail/ChildOverview"
import { OwnChildLoader } from "@/components/children/OwnChildLoader"
import type { RootScreenProps } from "@/types/navigation"

export function ChildDetailScreen({ route }: RootScreenProps<"ChildDetail">) {
	return (
		<OwnChildLoader childId={route.params.childId}>
			{(child, placements) => <ChildOverview child={child} placements={placements} />}
		</OwnChildLoader>
	)
}
