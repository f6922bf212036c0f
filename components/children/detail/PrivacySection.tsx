import { useTranslation } from "react-i18next"
import { Notice } from "@/components/ui/Notice"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { useConfirm } from "@/contexts/ConfirmContext"
import { useMutation } from "@/hooks/useMutation"
import type { ChildEntity } from "@/types/api"
import { HideChildSwitch } from "../HideChildSwitch"

interface PrivacySectionProps {
	child: ChildEntity
}

export function PrivacySection({ child }: PrivacySectionProps) {
	const { t } = useTranslation()
	const confirm = useConfirm()
	const childName = child.firstName
	const { mutate, isMutating } = useMutation((api, hidden: boolean) =>
		api.PATCH("/children/{child_id}", {
			params: { path: { child_id: child.id } },
			body: { hidden },
		}),
	)

	function confirmShowingChild(): Promise<boolean> {
		return confirm({
			title: t("children.hide.showTitle", { childName }),
			message: t("children.hide.showMessage"),
			confirmLabel: t("children.hide.showConfirm"),
			destructive: false,
		})
	}

	async function handleChange(isHidden: boolean) {
		if (isHidden || (await confirmShowingChild())) await mutate(isHidden)
	}

	return (
		<>
			<SectionTitle title={t("children.detail.privacy")} />
			{child.hidden && !child.isHiddenByMe && (
				<Notice icon="eye-off" message={t("children.hide.byOther", { childName })} />
			)}
			<HideChildSwitch value={child.isHiddenByMe} disabled={isMutating} onChange={handleChange} />
		</>
	)
}
