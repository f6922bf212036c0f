import { useFieldArray, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { ListCard } from "@/components/ui/ListCard"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { EventFormValues } from "@/helpers/eventForm"
import { MAX_TASKS_PER_EVENT } from "@/helpers/limits"
import type { EventTask } from "@/types/api"
import { TaskFieldRow } from "./TaskFieldRow"

interface TaskFieldsProps {
	form: UseFormReturn<EventFormValues>
	savedTasks: EventTask[]
}

export function TaskFields({ form, savedTasks }: TaskFieldsProps) {
	const { t } = useTranslation()
	const { fields, append, remove } = useFieldArray({ control: form.control, name: "tasks" })

	return (
		<>
			<SectionTitle title={t("events.tasks.title")} />
			<ListCard>
				{fields.map((field, index) => (
					<TaskFieldRow
						key={field.id}
						form={form}
						index={index}
						savedTask={savedTasks.find(({ id }) => id === field.taskId)}
						onRemove={() => remove(index)}
					/>
				))}
				{fields.length < MAX_TASKS_PER_EVENT && (
					<View className="gap-3 py-4">
						{fields.length === 0 && (
							<AppText variant="caption" color="muted">
								{t("events.editor.tasksHint")}
							</AppText>
						)}
						<Button
							small
							variant="tonal"
							icon="add"
							label={t("events.editor.addTask")}
							onPress={() =>
								append(
									{ taskId: null, title: "", slots: 1, shift: null },
									{ focusName: `tasks.${fields.length}.title` },
								)
							}
						/>
					</View>
				)}
			</ListCard>
		</>
	)
}
