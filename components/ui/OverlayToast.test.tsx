import { act, render, screen, within } from "@testing-library/react-native"
import { showToast } from "@/lib/toast"
import { BottomSheet } from "./BottomSheet"
import { Overlay } from "./Overlay"
import { UiProvider } from "./UiProvider"

function buildSheet(visible: boolean) {
	return (
		<BottomSheet visible={visible} onClose={jest.fn()}>
			{null}
		</BottomSheet>
	)
}

beforeEach(() => {
	jest.useFakeTimers()
	render(buildSheet(true), { wrapper: UiProvider })
	act(() => showToast("Noe gikk galt", "error"))
})

test("a toast appears inside the open sheet", () => {
	const overlay = screen.UNSAFE_getByType(Overlay)

	expect(within(overlay).getByRole("alert")).toBe(screen.getByRole("alert"))
})

test("a toast remains after the sheet closes", () => {
	screen.rerender(buildSheet(false))

	expect(screen.getByText("Noe gikk galt")).toBeOnTheScreen()
})

test("a toast inside a sheet times out", () => {
	act(() => jest.runOnlyPendingTimers())

	expect(screen.queryByText("Noe gikk galt")).not.toBeOnTheScreen()
})
