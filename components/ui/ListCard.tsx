import { clsx } from "clsx"
import type { ReactNode } from "react"
import { Card } from "./Card"
import { DividedList } from "./DividedList"

interface ListCardProps {
	className?: string
	children: ReactNode
}

export function ListCard({ className, children }: ListCardProps) {
	return (
		<Card className={clsx("py-0", className)}>
			<DividedList>{children}</DividedList>
		</Card>
	)
}
