import type { ComponentProps } from "react"
import type { IconName } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { ListItem } from "@/components/ui/ListItem"
import type { Tone } from "@/helpers/theme"

interface SettingsRowProps extends Omit<ComponentProps<typeof ListItem>, "leading"> {
	icon: IconName
	tone: Tone
}

export function SettingsRow({ icon, tone, ...itemProps }: SettingsRowProps) {
	return <ListItem leading={<IconTile icon={icon} tone={tone} size={36} round />} {...itemProps} />
}
