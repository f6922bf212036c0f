import { startTransition, useEffect, useState } from "react"

/** Counts up to `maxCount`, by one each time the app is idle. A tap interrupts the render of a step. */
export function useIdlePeriodCount(maxCount: number): number {
	const [count, setCount] = useState(0)

	useEffect(() => {
		if (count >= maxCount) return
		const handle = requestIdleCallback(() => startTransition(() => setCount(count + 1)))
		return () => cancelIdleCallback(handle)
	}, [count, maxCount])

	return count
}
