import type { ReactNode } from "react"
import { View } from "react-native"

interface HeaderExtensionProps {
	children: ReactNode
}

/** Continues the ScreenHeader above it. The negative margin covers that header's border. */
export function HeaderExtension({ children }: HeaderExtensionProps) {
	return <View className="-mt-px border-b border-border bg-surface px-4 pb-3">{children}</View>
}
