import type { ReactNode } from "react"
import { ScrollView } from "react-native"

interface ChipRowProps {
	children: ReactNode
}

/** Scrolls to the edges of a parent with 16 points of padding, such as ScreenHeader or Card. */
export function ChipRow({ children }: ChipRowProps) {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="-mx-4 -my-1 shrink-0 grow-0"
			contentContainerClassName="items-center gap-2 px-4"
		>
			{children}
		</ScrollView>
	)
}
