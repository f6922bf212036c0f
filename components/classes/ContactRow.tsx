import * as Clipboard from "expo-clipboard"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Icon, type IconName } from "@/components/ui/Icon"
import { ListItem } from "@/components/ui/ListItem"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"

interface ContactRowProps {
	label: string
	value: string
	icon: IconName
}

export function ContactRow({ label, value, icon }: ContactRowProps) {
	const { t } = useTranslation()
	const [isCopied, setIsCopied] = useState(false)
	useScreenReaderMessage(isCopied ? t("guardians.copied") : null)

	return (
		<ListItem
			title={value}
			subtitle={isCopied ? t("guardians.copied") : label}
			leading={
				<Icon
					name={isCopied ? "checkmark" : icon}
					size={22}
					color={isCopied ? "success" : "muted"}
				/>
			}
			accessibilityHint={t("guardians.copyHint")}
			showChevron={false}
			onPress={() => Clipboard.setStringAsync(value).then(setIsCopied)}
		/>
	)
}
