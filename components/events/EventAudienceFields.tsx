import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AudiencePicker } from "@/components/posts/AudiencePicker"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { SwitchRow } from "@/components/ui/SwitchRow"
import type { EventFormValues } from "@/helpers/eventForm"
import type { Audience } from "@/types/api"

interface EventAudienceFieldsProps {
	control: Control<EventFormValues>
	savedAudience?: Audience | null
}

export function EventAudienceFields({ control, savedAudience }: EventAudienceFieldsProps) {
	const { t } = useTranslation()
	const audience = useController({ control, name: "audience" })
	const includeSiblings = useController({ control, name: "includeSiblings" })

	return (
		<>
			<SectionTitle title={t("events.editor.audience")} />
			<AudiencePicker
				value={audience.field.value}
				savedAudience={savedAudience}
				error={audience.fieldState.error?.message}
				onChange={audience.field.onChange}
			>
				<View className="-my-3">
					<SwitchRow
						title={t("events.detail.siblingsWelcome")}
						value={includeSiblings.field.value}
						onChange={includeSiblings.field.onChange}
					/>
				</View>
			</AudiencePicker>
		</>
	)
}
