import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { FieldError } from "@/components/ui/FieldError"
import { MAX_GROUP_MEMBERS } from "@/helpers/limits"

interface SelectionSubmitButtonProps {
	label: string
	selectedCount: number
	/** The number of members apart from the selection, including the user. */
	memberCount: number
	loading: boolean
	disabled: boolean
	onPress: () => void
}

export function SelectionSubmitButton({
	label,
	selectedCount,
	memberCount,
	disabled,
	...buttonProps
}: SelectionSubmitButtonProps) {
	const { t } = useTranslation()
	const isOverLimit = memberCount + selectedCount > MAX_GROUP_MEMBERS

	return (
		<>
			{isOverLimit && (
				<FieldError message={t("conversations.picker.tooMany", { maxCount: MAX_GROUP_MEMBERS })} />
			)}
			<Button
				label={
					selectedCount > 1 ? t("conversations.picker.withCount", { label, selectedCount }) : label
				}
				disabled={disabled || isOverLimit || selectedCount === 0}
				{...buttonProps}
			/>
		</>
	)
}
