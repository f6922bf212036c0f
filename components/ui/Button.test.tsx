import { fireEvent, render, screen } from "@testing-library/react-native"
import { Button } from "./Button"
import { UiProvider } from "./UiProvider"

test("calls onPress without the press event", () => {
	const onPress = jest.fn()
	render(<Button label="Lagre" onPress={onPress} />, { wrapper: UiProvider })

	fireEvent.press(screen.getByRole("button", { name: "Lagre" }), { nativeEvent: {} })

	expect(onPress).toHaveBeenCalledWith()
})

test("ignores a press while loading", () => {
	const onPress = jest.fn()
	render(<Button label="Lagre" loading onPress={onPress} />, { wrapper: UiProvider })

	fireEvent.press(screen.getByRole("button", { name: "Lagre", busy: true }))

	expect(onPress).not.toHaveBeenCalled()
})
