import { clsx } from "clsx"
import { Pressable, type AccessibilityProps } from "react-native"
import type { ColorName } from "@/helpers/theme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Spinner } from "./Spinner"

type ButtonVariant = "primary" | "secondary" | "tonal" | "text" | "danger" | "dangerText"

const VARIANT_COLORS: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
	primary: { content: "on-primary", background: "primary" },
	secondary: { content: "foreground", background: "background" },
	tonal: { content: "primary", background: "primary-tint" },
	text: { content: "primary" },
	danger: { content: "on-primary", background: "danger" },
	dangerText: { content: "danger" },
}

/** Describes a button that another component draws. */
export interface ButtonAction {
	label: string
	icon?: IconName
	onPress: () => void
}

interface ButtonProps extends ButtonAction, AccessibilityProps {
	variant?: ButtonVariant
	small?: boolean
	/** Shows a spinner and ignores presses. */
	loading?: boolean
	disabled?: boolean
	className?: string
}

export function Button({
	label,
	icon,
	onPress,
	variant = "primary",
	small = false,
	loading = false,
	disabled = false,
	className,
	...accessibilityProps
}: ButtonProps) {
	const { content, background } = VARIANT_COLORS[variant]
	const contentColor = disabled ? "muted" : content

	return (
		<Pressable
			role="button"
			aria-label={label}
			aria-busy={loading}
			disabled={disabled || loading}
			onPress={() => onPress()}
			className={clsx(
				"min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-button py-2 active:opacity-70",
				small ? "min-h-11" : "min-h-12",
				background && [small ? "px-3.5" : "px-5", disabled ? "bg-background" : `bg-${background}`],
				className,
			)}
			{...accessibilityProps}
		>
			{loading ? (
				<Spinner color={contentColor} />
			) : (
				icon && <Icon name={icon} size={small ? 18 : 20} color={contentColor} />
			)}
			<AppText
				variant={small ? "captionStrong" : "bodyStrong"}
				color={contentColor}
				className="shrink text-center"
			>
				{label}
			</AppText>
		</Pressable>
	)
}
