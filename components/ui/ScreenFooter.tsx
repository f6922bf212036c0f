import type { ReactNode } from "react"
import { View } from "react-native"
import { useBottomInset } from "@/hooks/useBottomInset"

interface ScreenFooterProps {
	children: ReactNode
}

export function ScreenFooter({ children }: ScreenFooterProps) {
	const bottomInset = useBottomInset()

	return (
		<View className="border-t border-border bg-surface" style={{ paddingBottom: bottomInset }}>
			<View className="gap-2 px-4 py-2.5">{children}</View>
		</View>
	)
}
