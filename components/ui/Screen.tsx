import type { ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { SafeAreaView } from "react-native-safe-area-context"
import { useBottomInset } from "@/hooks/useBottomInset"
import { ScreenFooter } from "./ScreenFooter"

export interface ScreenProps {
	header?: ReactNode
	/** A Notice strip under the header. */
	banner?: ReactNode
	/** A button or composer that stays above the keyboard. */
	footer?: ReactNode
	background?: "background" | "surface"
	children: ReactNode
}

/** Keeps its content inside the safe area, and shrinks it while the keyboard is open. */
export function Screen({
	header,
	banner,
	footer,
	background = "background",
	children,
}: ScreenProps) {
	const bottomInset = useBottomInset()

	return (
		<View className={`flex-1 bg-${background}`}>
			<KeyboardAvoidingView
				behavior="padding"
				automaticOffset
				keyboardVerticalOffset={-bottomInset}
				style={{ flex: 1 }}
			>
				{header ?? <SafeAreaView edges={["top"]} />}
				{banner}
				<View className="flex-1">{children}</View>
				{footer ? <ScreenFooter>{footer}</ScreenFooter> : <View style={{ height: bottomInset }} />}
			</KeyboardAvoidingView>
		</View>
	)
}
