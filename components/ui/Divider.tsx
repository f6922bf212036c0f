import { memo } from "react"
import { View } from "react-native"

export const Divider = memo(function Divider() {
	return <View className="h-px bg-border" />
})
