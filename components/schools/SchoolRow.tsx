import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import type { SchoolRecord } from "@/types/api"

const KIND_ICONS = {
	school: { icon: "school", tone: "accent" },
	kindergarten: { icon: "balloon", tone: "success" },
} as const

interface SchoolRowProps {
	school: SchoolRecord
	onPress?: () => void
	/** Shown at the end of the row. */
	children?: ReactNode
}

export function SchoolRow({ school, onPress, children }: SchoolRowProps) {
	const { t } = useTranslation()
	const { name, kind, municipality, minGrade, maxGrade } = school

	const details = [municipality]
	if (kind === "kindergarten") details.push(t("schools.kindergarten"))
	else if (minGrade && maxGrade) details.push(t("schools.gradeRange", { minGrade, maxGrade }))

	return (
		<ListItem
			title={name}
			subtitle={details.join(" · ")}
			leading={<IconTile {...KIND_ICONS[kind]} />}
			onPress={onPress}
		>
			{children}
		</ListItem>
	)
}
