import { range } from "es-toolkit"
import { useController, useFieldArray, useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { FormTextField } from "@/components/ui/FormTextField"
import { IconButton } from "@/components/ui/IconButton"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { useConfirm } from "@/contexts/ConfirmContext"
import { MIN_POLL_OPTIONS, type AnnouncementFormValues } from "@/helpers/announcementForm"
import { MAX_POLL_OPTIONS } from "@/helpers/limits"

interface PollFieldsProps {
	control: Control<AnnouncementFormValues>
}

export function PollFields({ control }: PollFieldsProps) {
	const { t } = useTranslation()
	const { fields, append, remove } = useFieldArray({ control, name: "pollOptions" })
	const { field: multipleChoice } = useController({ control, name: "isMultipleChoice" })
	const options = useWatch({ control, name: "pollOptions" })
	const confirm = useConfirm()

	async function handleRemovePoll() {
		const confirmation = {
			title: t("polls.removeTitle"),
			message: t("polls.removeMessage"),
			confirmLabel: t("common.remove"),
		}
		if (options.every(({ text }) => !text) || (await confirm(confirmation))) remove()
	}

	if (fields.length === 0) {
		return (
			<ListCard>
				<ListItem
					title={t("polls.add")}
					leading={<IconTile icon="stats-chart" tone="accent" />}
					onPress={() =>
						append(
							range(MIN_POLL_OPTIONS).map(() => ({ text: "" })),
							{ focusIndex: 0 },
						)
					}
				/>
			</ListCard>
		)
	}

	return (
		<>
			<SectionTitle
				title={t("polls.title")}
				action={{ label: t("common.remove"), onPress: handleRemovePoll }}
			/>
			<Card className="gap-2">
				{fields.map(({ id }, index) => (
					<View key={id} className="flex-row items-start gap-1">
						<FormTextField
							control={control}
							name={`pollOptions.${index}.text`}
							label={t("polls.optionLabel", { number: index + 1 })}
							hideLabel
							className="flex-1"
						/>
						{fields.length > MIN_POLL_OPTIONS && (
							<IconButton
								variant="text"
								icon="close"
								label={t("polls.removeOption", { number: index + 1 })}
								onPress={() => remove(index)}
							/>
						)}
					</View>
				))}
				{fields.length < MAX_POLL_OPTIONS && (
					<Button
						variant="text"
						small
						icon="add"
						label={t("polls.addOption")}
						onPress={() => append({ text: "" })}
						className="self-start"
					/>
				)}
				<View className="border-t border-border">
					<SwitchRow
						title={t("polls.multi")}
						value={multipleChoice.value}
						onChange={multipleChoice.onChange}
					/>
					<AppText variant="caption" color="muted">
						{t("polls.editorHint")}
					</AppText>
				</View>
			</Card>
		</>
	)
}
