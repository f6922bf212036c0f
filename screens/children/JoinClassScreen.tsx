import useSWR from "swr"
import { InviteCodeStep } from "@/components/children/join/InviteCodeStep"
import { JoinClassSteps } from "@/components/children/join/JoinClassSteps"
import { useSession } from "@/contexts/SessionContext"
import { isGuardianCode } from "@/helpers/inviteCodes"
import { getErrorMessage } from "@/services/api/errors"
import { unwrap } from "@/services/api/unwrap"
import type { ClassSummary } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function JoinClassScreen({ navigation, route }: RootScreenProps<"JoinClass">) {
	const { api } = useSession()
	const code = route.params?.code ?? ""
	const {
		data: schoolClass,
		error,
		isValidating,
		mutate,
	} = useSWR<ClassSummary, unknown>(
		code ? ["classInvite", route.key, code] : null,
		() => unwrap(api.GET("/class-invite", { params: { query: { code } } })),
		// Each request uses one of the day's code attempts.
		{ shouldRetryOnError: false },
	)

	function handleSubmit(newCode: string) {
		if (isGuardianCode(newCode)) navigation.navigate("ReceivedInvites", { code: newCode })
		else if (newCode === code) void mutate()
		else navigation.setParams({ code: newCode })
	}

	if (schoolClass) return <JoinClassSteps key={schoolClass.id} schoolClass={schoolClass} />
	return (
		<InviteCodeStep
			submittedCode={code}
			isSubmitting={isValidating}
			errorMessage={error ? getErrorMessage(error) : undefined}
			onSubmit={handleSubmit}
		/>
	)
}
