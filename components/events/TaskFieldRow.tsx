import { useController, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { FieldError } from "@/components/ui/FieldError"
import { FormTextField } from "@/components/ui/FormTextField"
import { IconButton } from "@/components/ui/IconButton"
import { Stepper } from "@/components/ui/Stepper"
import { useConfirm } from "@/contexts/ConfirmContext"
import type { EventFormValues } from "@/helpers/eventForm"
import { MAX_SLOTS_PER_TASK } from "@/helpers/limits"
import { formatNames, getFullName } from "@/helpers/names"
import type { EventTask } from "@/types/api"
import { ShiftFields } from "./ShiftFields"

interface TaskFieldRowProps {
	form: UseFormReturn<EventFormValues>
	index: number
	savedTask: EventTask | undefined
	onRemove: () => void
}

export function TaskFieldRow({ form, index, savedTask, onRemove }: TaskFieldRowProps) {
	const { t } = useTranslation()
	const { control } = form
	const confirm = useConfirm()
	const { value: slots, onChange } = useController({ control, name: `tasks.${index}.slots` }).field
	const takers = savedTask?.takers ?? []
	const number = index + 1

	function confirmRemoval(): Promise<boolean> {
		return confirm({
			title: t("events.editor.removeTakenTitle", { title: savedTask?.title }),
			message: t("events.editor.removeTakenMessage", {
				names: formatNames(takers.map(getFullName)),
			}),
			confirmLabel: t("common.remove"),
		})
	}

	async function handleRemove() {
		if (takers.length === 0 || (await confirmRemoval())) onRemove()
	}

	return (
		<View className="gap-2 py-4">
			<View className="flex-row items-start gap-2">
				<FormTextField
					control={control}
					name={`tasks.${index}.title`}
					label={t("events.editor.taskTitle", { number })}
					placeholder={t("events.editor.taskPlaceholder")}
					hideLabel
					className="flex-1"
				/>
				<IconButton
					icon="trash-outline"
					label={t("events.editor.removeTask", { number })}
					onPress={handleRemove}
				/>
			</View>
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<AppText variant="bodyStrong">{t("events.editor.slots")}</AppText>
				<Stepper
					label={t("events.editor.slotsLabel", { number })}
					value={slots}
					min={Math.max(takers.length, 1)}
					max={MAX_SLOTS_PER_TASK}
					onChange={onChange}
				/>
			</View>
			{slots < takers.length && <FieldError message={t("errors.too_few_slots")} />}
			<ShiftFields form={form} taskIndex={index} />
		</View>
	)
}
