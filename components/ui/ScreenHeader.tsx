import type { ReactNode } from "react"
import { View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { HeaderBackButton } from "./HeaderBackButton"
import { HeaderTitle, type HeaderTitleProps } from "./HeaderTitle"

interface ScreenHeaderProps extends Omit<HeaderTitleProps, "large"> {
	/** "large" for a tab, "back" for a pushed screen, "close" for a modal, "plain" for no button. */
	variant?: "large" | "back" | "close" | "plain"
	/** Replaces the default of going back in the navigator. */
	onBack?: () => void
	actions?: ReactNode
	/** Shown under the title row. */
	children?: ReactNode
}

export function ScreenHeader({
	variant = "back",
	onBack,
	actions,
	children,
	...titleProps
}: ScreenHeaderProps) {
	return (
		<View className="border-b border-border bg-surface">
			{/* Unlike useSafeAreaInsets, SafeAreaView adds no top inset inside an iOS modal sheet. */}
			<SafeAreaView edges={["top"]} />
			<View className="gap-3 px-4 pb-3 pt-2">
				<View className="min-h-11 flex-row items-center gap-2">
					{(variant === "back" || variant === "close") && (
						<HeaderBackButton variant={variant} onPress={onBack} />
					)}
					<HeaderTitle large={variant === "large"} {...titleProps} />
					{actions}
				</View>
				{children}
			</View>
		</View>
	)
}
