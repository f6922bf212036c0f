import { NavigationContext } from "@react-navigation/native"
import { act, render } from "@testing-library/react-native"
import { useLayoutEffect, type ContextType } from "react"
import { Store } from "@/helpers/observable"
import { useScreenStore } from "./useScreenStore"

type Navigation = ContextType<typeof NavigationContext>

test("the focused screen commits a change before a hidden one", () => {
	const store = new Store(0)
	const commits: string[] = []

	function Consumer({ name }: { name: string }) {
		const value = useScreenStore(store)
		useLayoutEffect(() => void commits.push(`${name}:${value}`), [name, value])
		return null
	}

	render(
		<>
			<NavigationContext value={{ isFocused: () => false } as Navigation}>
				<Consumer name="hidden" />
			</NavigationContext>
			<NavigationContext value={{ isFocused: () => true } as Navigation}>
				<Consumer name="focused" />
			</NavigationContext>
		</>,
	)
	act(() => store.setValue(1))

	expect(commits).toEqual(["hidden:0", "focused:0", "focused:1", "hidden:1"])
})
