import { OwnChildLoader } from "@/components/children/OwnChildLoader"
import { ChangeClassSteps } from "@/components/children/steps/ChangeClassSteps"
import { Screen } from "@/components/ui/Screen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { SkeletonList } from "@/components/ui/SkeletonList"
import { useRegister } from "@/hooks/useRegister"
import type { RootScreenProps } from "@/types/navigation"

export function ChangeClassScreen({ route }: RootScreenProps<"ChangeClass">) {
	const { childId, schoolId, choice } = route.params
	const { schools, errorMessage } = useRegister()

	if (schoolId && !schools && !errorMessage) {
		return (
			<Screen header={<ScreenHeader />}>
				<SkeletonList className="p-4" />
			</Screen>
		)
	}

	const initialSchool = schools?.find(({ id }) => id === schoolId) ?? null
	return (
		<OwnChildLoader childId={childId}>
			{(child, placements) => (
				<ChangeClassSteps
					// The school may arrive only with the register's refresh.
					key={initialSchool?.id}
					child={child}
					placements={placements}
					initialSchool={initialSchool}
					initialChoice={choice}
				/>
			)}
		</OwnChildLoader>
	)
}
