import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { DateTimeField } from "@/components/ui/DateTimeField"
import { FormTextField } from "@/components/ui/FormTextField"
import { getEarliestBirthDate, type ChildDetails, type ChildFormValues } from "@/helpers/childForms"
import { formatDayMonth } from "@/helpers/dates"

const NAME_FIELDS = ["firstName", "lastName"] as const

interface ChildFieldsProps {
	control: Control<ChildFormValues, unknown, ChildDetails>
	/** The date that the picker opens on while no birth date is set. */
	initialBirthDate?: Date
}

export function ChildFields({ control, initialBirthDate }: ChildFieldsProps) {
	const { t } = useTranslation()
	const birthDate = useController({ control, name: "birthDate" })

	return (
		<Card className="gap-3">
			{NAME_FIELDS.map((name) => (
				<FormTextField
					key={name}
					control={control}
					name={name}
					label={t(`children.form.${name}`)}
					autoCapitalize="words"
					autoComplete="off"
					autoCorrect={false}
				/>
			))}
			<View>
				<DateTimeField
					mode="date"
					label={t("children.form.birthDate")}
					value={birthDate.field.value}
					initialDate={initialBirthDate}
					minimumDate={getEarliestBirthDate()}
					maximumDate={new Date()}
					formatDate={formatDayMonth}
					error={birthDate.fieldState.error?.message}
					onChange={birthDate.field.onChange}
				/>
				<AppText variant="caption" color="muted">
					{t("children.form.birthDateHint")}
				</AppText>
			</View>
		</Card>
	)
}
