import { useTranslation } from "react-i18next"
import { CandidatePicker } from "@/components/council/CandidatePicker"
import { useEntity } from "@/hooks/useEntities"
import { useGrantRole } from "@/hooks/useRoleMutations"
import type { Person } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function CouncilRoleGrantScreen({ navigation, route }: RootScreenProps<"CouncilRoleGrant">) {
	const { t } = useTranslation()
	const target = route.params
	const className = useEntity("class", target.classId)?.label ?? ""
	const { mutate: grantRole, isMutating } = useGrantRole()

	async function handleSubmit(person: Person) {
		const isGranted = await grantRole({ ...target, userId: person.id })
		if (isGranted && navigation.isFocused()) navigation.goBack()
	}

	return (
		<CandidatePicker
			target={target}
			title={
				target.role === "classContact"
					? t("council.people.addContact", { className })
					: t(`council.people.addSeat.${target.role}`)
			}
			explanation={t(`council.roles.explanation.${target.role}`)}
			submitLabel={t("common.add")}
			isSubmitting={isMutating}
			onSubmit={handleSubmit}
		/>
	)
}
