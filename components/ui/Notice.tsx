import { clsx } from "clsx"
import { compact } from "es-toolkit"
import { Pressable, View } from "react-native"
import { MAX_FIXED_FONT_SCALE, type Tone } from "@/helpers/theme"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"
import { AppText } from "./AppText"
import type { ButtonAction } from "./Button"
import { Icon, type IconName } from "./Icon"

interface NoticeProps {
	/** "card" is rounded, for use among content. "strip" spans the screen, for its banner slot. */
	variant?: "card" | "strip"
	tone?: Tone
	icon?: IconName
	/** Bold text before the message, on the same line. */
	title?: string
	message: string
	action?: Omit<ButtonAction, "icon">
}

export function Notice({
	variant = "card",
	tone = "info",
	icon = "information-circle",
	title,
	message,
	action,
}: NoticeProps) {
	const isWarning = tone === "warning" || tone === "danger"
	useScreenReaderMessage(isWarning ? compact([title, message]).join(" ") : null)

	return (
		<View
			role="status"
			className={clsx(
				"flex-row gap-2 px-4",
				`bg-${tone}-tint`,
				variant === "card" ? "rounded-field py-3" : "py-2",
			)}
		>
			<View className="pt-px">
				<Icon name={icon} size={18} color={tone} />
			</View>
			<View className="flex-1">
				<AppText
					variant="caption"
					color={tone}
					maxFontSizeMultiplier={variant === "strip" ? MAX_FIXED_FONT_SCALE : undefined}
				>
					{!!title && <AppText variant="captionStrong" color={tone}>{`${title} `}</AppText>}
					{message}
				</AppText>
				{action && (
					<Pressable
						role="button"
						onPress={() => action.onPress()}
						className="-my-2 min-h-11 max-w-full justify-center self-start py-2 active:opacity-60"
					>
						<AppText variant="captionStrong" color={tone} className="underline">
							{action.label}
						</AppText>
					</Pressable>
				)}
			</View>
		</View>
	)
}
