import { clsx } from "clsx"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Divider } from "./Divider"

interface ListCardRowProps {
	first: boolean
	last: boolean
	children: ReactNode
}

/** Draws one row's part of a ListCard, for virtualized lists where rows share no parent. */
export function ListCardRow({ first, last, children }: ListCardRowProps) {
	return (
		<View
			className={clsx(
				"border-x border-border bg-surface px-4",
				first && "rounded-t-card border-t",
				last && "rounded-b-card border-b",
			)}
		>
			{!first && <Divider />}
			{children}
		</View>
	)
}
