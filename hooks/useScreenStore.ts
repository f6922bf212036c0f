import { NavigationContext } from "@react-navigation/native"
import { startTransition, use, useLayoutEffect, useState } from "react"
import type { Store } from "@/helpers/observable"

/** Like `useStore`, but a screen that is not focused renders a change after the focused one. */
export function useScreenStore<Value>(store: Store<Value>): Value {
	// Undefined outside a screen.
	const navigation = use(NavigationContext)
	const [value, setValue] = useState(store.getValue)

	useLayoutEffect(() => {
		function handleChange(newValue: Value) {
			if (navigation?.isFocused() === false) startTransition(() => setValue(newValue))
			else setValue(newValue)
		}

		// The store can change between the render and this effect.
		handleChange(store.getValue())
		return store.subscribe(handleChange)
	}, [store, navigation])

	return value
}
