import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import type { ColorName } from "@/helpers/theme"
import { CountBadge } from "./CountBadge"
import { Icon, type IconName } from "./Icon"

type IconButtonVariant = "secondary" | "primary" | "text"

const VARIANT_STYLES: Record<
	IconButtonVariant,
	{ color: ColorName; size: number; className?: string }
> = {
	secondary: { color: "foreground", size: 22, className: "bg-background" },
	primary: { color: "on-primary", size: 22, className: "bg-primary" },
	text: { color: "primary", size: 26 },
}

interface IconButtonProps {
	icon: IconName
	/** The name that screen readers announce. */
	label: string
	variant?: IconButtonVariant
	count?: number
	disabled?: boolean
	onPress: () => void
}

export function IconButton({
	icon,
	label,
	variant = "secondary",
	count = 0,
	disabled = false,
	onPress,
}: IconButtonProps) {
	const { t } = useTranslation()
	const { color, size, className } = VARIANT_STYLES[variant]

	return (
		<Pressable
			role="button"
			aria-label={count > 0 ? t("common.labelWithCount", { label, count }) : label}
			disabled={disabled}
			onPress={() => onPress()}
			className={clsx(
				"h-11 w-11 items-center justify-center rounded-full active:opacity-60",
				disabled && "opacity-40",
				className,
			)}
		>
			<Icon name={icon} size={size} color={color} />
			<CountBadge count={count} className="absolute -end-1 -top-1" />
		</Pressable>
	)
}
