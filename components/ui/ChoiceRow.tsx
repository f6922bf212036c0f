import type { ReactNode } from "react"
import { Icon } from "./Icon"
import { ListItem } from "./ListItem"

const ICONS = {
	radio: { checked: "checkmark-circle", unchecked: "ellipse-outline" },
	checkbox: { checked: "checkbox", unchecked: "square-outline" },
} as const

interface ChoiceRowProps {
	role?: "radio" | "checkbox"
	title: string
	subtitle?: string
	/** Shown between the check mark and the title. */
	leading?: ReactNode
	checked: boolean
	disabled?: boolean
	onPress: () => void
}

export function ChoiceRow({ role = "radio", checked, ...rowProps }: ChoiceRowProps) {
	const icon = checked ? ICONS[role].checked : ICONS[role].unchecked

	return (
		<ListItem
			role={role}
			aria-checked={checked}
			showChevron={false}
			checkMark={<Icon name={icon} size={26} color={checked ? "primary" : "muted"} />}
			{...rowProps}
		/>
	)
}
