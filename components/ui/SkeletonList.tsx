import { range } from "es-toolkit"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated"
import { Card } from "./Card"
import { ListCard } from "./ListCard"
import { SkeletonRow } from "./SkeletonRow"

interface SkeletonListProps {
	/** "rows" has the shape of a ListCard, "cards" that of a feed. */
	variant?: "rows" | "cards"
	count?: number
	className?: string
}

export function SkeletonList({ variant = "rows", count = 4, className }: SkeletonListProps) {
	const { t } = useTranslation()
	const opacity = useSharedValue(1)
	const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true))
	}, [opacity])

	return (
		<View accessible role="progressbar" aria-label={t("common.loading")} className={className}>
			<Animated.View style={pulseStyle}>
				{variant === "rows" ? (
					<ListCard>
						{range(count).map((index) => (
							<SkeletonRow key={index} />
						))}
					</ListCard>
				) : (
					<View className="gap-3">
						{range(count).map((index) => (
							<Card key={index} className="gap-2 pt-1">
								<SkeletonRow />
								<View className="h-3 rounded-full bg-border" />
								<View className="h-3 w-2/3 rounded-full bg-border" />
							</Card>
						))}
					</View>
				)}
			</Animated.View>
		</View>
	)
}
