import { InviteEditor } from "@/components/children/invites/InviteEditor"
import { OwnChildLoader } from "@/components/children/OwnChildLoader"
import type { RootScreenProps } from "@/types/navigation"

export function InviteGuardianScreen({ route }: RootScreenProps<"InviteGuardian">) {
	return (
		<OwnChildLoader childId={route.params.childId}>
			{(child) => <InviteEditor child={child} initialGuardianId={route.params.guardianId} />}
		</OwnChildLoader>
	)
}
