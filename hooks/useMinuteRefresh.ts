import { useEffect, useReducer } from "react"

const MINUTE_MS = 60_000

/** Renders the component again every minute, so that a time such as "Akkurat nå" stays true. */
export function useMinuteRefresh(): void {
	const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0)

	useEffect(() => {
		const timer = setInterval(forceRender, MINUTE_MS)
		return () => clearInterval(timer)
	}, [])
}
