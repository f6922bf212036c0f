import { View } from "react-native"

export function SkeletonRow() {
	return (
		<View className="flex-row items-center gap-3 py-3">
			<View className="h-12 w-12 rounded-field bg-border" />
			<View className="flex-1 gap-2">
				<View className="h-3.5 w-1/2 rounded-full bg-border" />
				<View className="h-3 w-4/5 rounded-full bg-border" />
			</View>
		</View>
	)
}
