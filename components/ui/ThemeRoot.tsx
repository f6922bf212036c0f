import { vars } from "nativewind"
import { useMemo, type ReactNode } from "react"
import { View } from "react-native"
import { useColors } from "@/contexts/ThemeContext"
import type { Colors } from "@/helpers/theme"

function buildColorVariables(colors: Colors): Record<string, string> {
	return Object.fromEntries(
		Object.entries(colors).map(([name, hex]) => {
			const channels = [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16))
			return [`--color-${name}`, channels.join(" ")]
		}),
	)
}

interface ThemeRootProps {
	children: ReactNode
}

/** Binds the Tailwind colour classes of its descendants to the current palette. */
export function ThemeRoot({ children }: ThemeRootProps) {
	const colors = useColors()
	const variables = useMemo(() => vars(buildColorVariables(colors)), [colors])

	return (
		<View className="flex-1" style={variables}>
			{children}
		</View>
	)
}
