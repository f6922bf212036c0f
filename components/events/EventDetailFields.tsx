import type { UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Card } from "@/components/ui/Card"
import { FormTextField } from "@/components/ui/FormTextField"
import type { EventFormValues } from "@/helpers/eventForm"
import { ScheduleFields } from "./ScheduleFields"

interface EventDetailFieldsProps {
	form: UseFormReturn<EventFormValues>
}

export function EventDetailFields({ form }: EventDetailFieldsProps) {
	const { t } = useTranslation()

	return (
		<Card className="gap-3">
			<FormTextField
				control={form.control}
				name="title"
				label={t("events.editor.title")}
				placeholder={t("events.editor.titlePlaceholder")}
			/>
			<ScheduleFields form={form} />
			<FormTextField
				control={form.control}
				name="place"
				label={t("events.editor.place")}
				hideLabel
				icon="location-outline"
				textContentType="location"
			/>
			<FormTextField
				control={form.control}
				name="description"
				label={t("events.editor.description")}
				hideLabel
				icon="reader-outline"
				multiline
			/>
		</Card>
	)
}
