import { useTranslation } from "react-i18next"
import { CandidatePicker } from "@/components/council/CandidatePicker"
import { useConfirm } from "@/contexts/ConfirmContext"
import type { RoleTarget } from "@/helpers/council"
import { getFullName } from "@/helpers/names"
import { useClearRole, useGrantRole } from "@/hooks/useRoleMutations"
import type { Person } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function BoardHandoverScreen({ navigation, route }: RootScreenProps<"BoardHandover">) {
	const { t } = useTranslation()
	const { schoolId, roleId } = route.params
	const confirm = useConfirm()
	const { mutate: grantRole, isMutating: isGranting } = useGrantRole()
	const { mutate: clearOwnRole, isMutating: isClearing } = useClearRole(roleId)
	const target: RoleTarget = { schoolId, role: "board" }

	async function handleSubmit(successor: Person) {
		const isConfirmed = await confirm({
			title: t("council.roles.handOverTitle", { name: getFullName(successor) }),
			message: t("council.roles.handOverMessage"),
			confirmLabel: t("council.roles.handOverConfirm"),
		})
		if (!isConfirmed) return

		// The grant comes first, so that a failed request never leaves the school without a board.
		const isHandedOver =
			(await grantRole({ ...target, userId: successor.id })) && (await clearOwnRole())
		if (isHandedOver && navigation.isFocused()) navigation.goBack()
	}

	return (
		<CandidatePicker
			target={target}
			title={t("council.roles.handOver")}
			explanation={t("council.roles.handOverExplanation")}
			submitLabel={t("council.roles.handOver")}
			isSubmitting={isGranting || isClearing}
			onSubmit={handleSubmit}
		/>
	)
}
