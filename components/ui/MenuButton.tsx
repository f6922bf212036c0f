import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ActionSheet, type SheetAction } from "./ActionSheet"
import { IconButton } from "./IconButton"

interface MenuButtonProps {
	actions: SheetAction[]
}

export function MenuButton({ actions }: MenuButtonProps) {
	const { t } = useTranslation()
	const [isOpen, setIsOpen] = useState(false)

	return (
		<>
			<IconButton
				icon="ellipsis-horizontal"
				label={t("common.moreActions")}
				onPress={() => setIsOpen(true)}
			/>
			<ActionSheet visible={isOpen} actions={actions} onClose={() => setIsOpen(false)} />
		</>
	)
}
