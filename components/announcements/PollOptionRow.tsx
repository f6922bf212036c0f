import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import type { PollOptionResult } from "@/types/api"

interface PollOptionRowProps {
	option: PollOptionResult
	/** The number of votes that fills the bar. */
	voterCount: number
	multi: boolean
	checked: boolean
	disabled: boolean
	onPress: () => void
}

export function PollOptionRow({
	option,
	voterCount,
	multi,
	checked,
	disabled,
	onPress,
}: PollOptionRowProps) {
	const { t } = useTranslation()
	const percentage = voterCount > 0 ? (100 * option.voteCount) / voterCount : 0
	const barStyle = useAnimatedStyle(() => ({
		width: withTiming(`${percentage}%`, { duration: 200 }),
	}))
	const checkedIcon = multi ? "checkbox" : "checkmark-circle"
	const uncheckedIcon = multi ? "square-outline" : "ellipse-outline"
	const uncheckedColor = disabled ? "border" : "muted"

	return (
		<Pressable
			role={multi ? "checkbox" : "radio"}
			aria-checked={checked}
			aria-label={t("polls.optionResult", { option: option.text, count: option.voteCount })}
			disabled={disabled}
			onPress={onPress}
			className={clsx(
				"overflow-hidden rounded-field border active:opacity-70",
				checked ? "border-primary" : "border-border",
			)}
		>
			<View className="absolute inset-0 flex-row">
				<Animated.View style={barStyle}>
					<View className={clsx("flex-1", checked ? "bg-primary-tint" : "bg-border/60")} />
				</Animated.View>
			</View>
			<View className="min-h-11 flex-row items-center gap-2 px-3 py-2">
				<Icon
					name={checked ? checkedIcon : uncheckedIcon}
					size={22}
					color={checked ? "primary" : uncheckedColor}
				/>
				<AppText variant="bodyStrong" className="min-w-0 flex-1">
					{option.text}
				</AppText>
				<AppText variant="captionStrong" color="muted">
					{option.voteCount}
				</AppText>
			</View>
		</Pressable>
	)
}
