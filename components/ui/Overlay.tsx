import { useEffect, type ReactNode } from "react"
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import Animated, { FadeIn } from "react-native-reanimated"
import { FullWindowOverlay } from "react-native-screens"
import { OverlayToast } from "./OverlayToast"
import { ThemeRoot } from "./ThemeRoot"

interface OverlayProps {
	/** The name that screen readers announce. */
	label: string
	/** Called for a tap on the backdrop, Android's back button and VoiceOver's escape gesture. */
	onClose: () => void
	children: ReactNode
}

/** Shows its children over a dimmed backdrop that covers the window. */
export function Overlay({ label, onClose, children }: OverlayProps) {
	useEffect(() => {
		if (Keyboard.isVisible()) Keyboard.dismiss()
	}, [])

	const content = (
		<GestureHandlerRootView>
			<ThemeRoot>
				<View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
					<Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
						<Pressable aria-hidden tabIndex={-1} onPress={onClose} className="flex-1 bg-black/45" />
					</Animated.View>
					{children}
					<OverlayToast />
				</View>
			</ThemeRoot>
		</GestureHandlerRootView>
	)

	// On iOS a Modal is a view controller: it cannot open from behind a modal screen, and no dialog,
	// picker or screen can be presented while it is dismissing. A window overlay has neither limit.
	if (Platform.OS === "ios") return <FullWindowOverlay>{content}</FullWindowOverlay>

	return (
		<Modal
			aria-label={label}
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			onRequestClose={onClose}
		>
			{content}
		</Modal>
	)
}
