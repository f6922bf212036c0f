import { ChildEditorForm } from "@/components/children/ChildEditorForm"
import { OwnChildLoader } from "@/components/children/OwnChildLoader"
import type { RootScreenProps } from "@/types/navigation"

export function ChildEditorScreen({ route }: RootScreenProps<"ChildEditor">) {
	return (
		<OwnChildLoader childId={route.params.childId}>
			{(child) => <ChildEditorForm child={child} />}
		</OwnChildLoader>
	)
}
