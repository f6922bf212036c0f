import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useBottomInset } from "@/hooks/useBottomInset"
import type { ScreenProps } from "./Screen"
import { ScreenFooter } from "./ScreenFooter"

// Leaves room for the error or hint under the focused field.
const FIELD_CLEARANCE = 48

interface FormScreenProps extends Omit<ScreenProps, "background"> {
	header: ReactNode
}

/** A screen whose content scrolls to keep the focused field above the footer and the keyboard. */
export function FormScreen({ header, banner, footer, children }: FormScreenProps) {
	const bottomInset = useBottomInset()
	const [footerHeight, setFooterHeight] = useState(0)

	return (
		<View className="flex-1 bg-background">
			{header}
			{banner}
			<KeyboardAwareScrollView
				bottomOffset={footerHeight - bottomInset + FIELD_CLEARANCE}
				keyboardShouldPersistTaps="handled"
				style={{ flex: 1 }}
				contentContainerStyle={{ flexGrow: 1 }}
			>
				<View className="grow gap-3 p-4">{children}</View>
			</KeyboardAwareScrollView>
			<KeyboardStickyView
				offset={{ opened: bottomInset }}
				onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
			>
				{footer ? <ScreenFooter>{footer}</ScreenFooter> : <View style={{ height: bottomInset }} />}
			</KeyboardStickyView>
		</View>
	)
}
