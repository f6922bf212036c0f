import { Children, type ReactNode } from "react"
import { Divider } from "./Divider"

interface DividedListProps {
	children: ReactNode
}

export function DividedList({ children }: DividedListProps) {
	// toArray drops null and false, so that a row that is not rendered gets no divider.
	return Children.map(Children.toArray(children), (row, index) => (
		<>
			{index > 0 && <Divider />}
			{row}
		</>
	))
}
