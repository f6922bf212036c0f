import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { scheduleOnRN } from "react-native-worklets"
import { AppText } from "./AppText"
import { Overlay } from "./Overlay"

const TIMING = { duration: 220, easing: Easing.out(Easing.cubic) }
const DISMISS_DISTANCE = 80
const DISMISS_VELOCITY = 800

export interface BottomSheetPanelProps {
	title?: string
	onClose: () => void
	children: ReactNode
}

export function BottomSheetPanel({ title, onClose, children }: BottomSheetPanelProps) {
	const { t } = useTranslation()
	const insets = useSafeAreaInsets()
	const { height: windowHeight } = useWindowDimensions()
	const offset = useSharedValue(windowHeight)
	const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

	useEffect(() => {
		offset.set(withTiming(0, TIMING))
	}, [offset])

	function handleDismiss() {
		offset.set(
			withTiming(windowHeight, TIMING, (isFinished) => {
				if (isFinished) scheduleOnRN(onClose)
			}),
		)
	}

	const dragGesture = Gesture.Pan()
		.onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
		.onEnd(({ translationY, velocityY }) => {
			if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
				scheduleOnRN(handleDismiss)
			} else {
				offset.set(withTiming(0, TIMING))
			}
		})

	return (
		<Overlay label={title ?? t("common.moreActions")} onClose={handleDismiss}>
			<KeyboardAvoidingView
				behavior="padding"
				pointerEvents="box-none"
				keyboardVerticalOffset={-insets.bottom}
				style={[styles.container, { paddingTop: insets.top + 24 }]}
			>
				<Animated.View style={[styles.panel, slideStyle]}>
					<View
						className="shrink rounded-t-sheet bg-surface"
						style={{ paddingBottom: insets.bottom }}
					>
						<GestureDetector gesture={dragGesture}>
							<View collapsable={false}>
								<Pressable
									role="button"
									aria-label={t("common.close")}
									hitSlop={8}
									onPress={handleDismiss}
									className="self-center px-6 py-3 active:opacity-60"
								>
									<View className="h-[5px] w-10 rounded-full bg-border" />
								</Pressable>
								{!!title && (
									<AppText role="heading" variant="title" className="px-5 pb-2">
										{title}
									</AppText>
								)}
							</View>
						</GestureDetector>
						<ScrollView
							alwaysBounceVertical={false}
							keyboardShouldPersistTaps="handled"
							contentContainerClassName="px-5 pb-4"
						>
							{children}
						</ScrollView>
					</View>
				</Animated.View>
			</KeyboardAvoidingView>
		</Overlay>
	)
}

// NativeWind does not apply className to animated views.
const styles = StyleSheet.create({
	container: { flex: 1, justifyContent: "flex-end" },
	panel: { flexShrink: 1 },
})
