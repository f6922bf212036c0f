import { clsx } from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { ListItem } from "./ListItem"

const THUMB_TRAVEL = 20

interface SwitchRowProps {
	title: string
	subtitle?: string
	leading?: ReactNode
	value: boolean
	disabled?: boolean
	onChange: (value: boolean) => void
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
	const spacerStyle = useAnimatedStyle(() => ({
		width: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }),
	}))

	const track = (
		<View
			className={clsx(
				"w-[50px] flex-row rounded-full p-[3px]",
				value ? "bg-primary" : "bg-muted/70",
			)}
		>
			<Animated.View style={spacerStyle} />
			<View className="h-6 w-6 rounded-full bg-surface" />
		</View>
	)

	return (
		<ListItem
			role="switch"
			aria-checked={value}
			trailing={track}
			onPress={() => onChange(!value)}
			{...rowProps}
		/>
	)
}
