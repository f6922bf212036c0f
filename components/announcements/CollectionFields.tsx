import { useController, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { FormTextField } from "@/components/ui/FormTextField"
import { IconTile } from "@/components/ui/IconTile"
import { ListCard } from "@/components/ui/ListCard"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import type { AnnouncementFormValues } from "@/helpers/announcementForm"

interface CollectionFieldsProps {
	control: Control<AnnouncementFormValues>
	isRemovable: boolean
}

export function CollectionFields({ control, isRemovable }: CollectionFieldsProps) {
	const { t } = useTranslation()
	const { field: hasCollection } = useController({ control, name: "hasCollection" })
	const removeAction = { label: t("common.remove"), onPress: () => hasCollection.onChange(false) }

	if (!hasCollection.value) {
		return (
			<ListCard>
				<ListItem
					title={t("collections.add")}
					leading={<IconTile icon="gift" tone="success" />}
					onPress={() => hasCollection.onChange(true)}
				/>
			</ListCard>
		)
	}

	return (
		<>
			<SectionTitle
				title={t("collections.title")}
				action={isRemovable ? removeAction : undefined}
			/>
			<Card className="gap-3">
				<FormTextField
					control={control}
					name="collection.amount"
					label={t("collections.amountLabel")}
					keyboardType="number-pad"
				/>
				<FormTextField
					control={control}
					name="collection.vippsNumber"
					label={t("collections.number")}
					hint={t("collections.numberHint")}
					keyboardType="phone-pad"
					autoComplete="tel"
				/>
				<AppText variant="caption" color="muted" className="border-t border-border pt-3">
					{t("collections.editorHint")}
				</AppText>
			</Card>
		</>
	)
}
