import { act, fireEvent, screen } from "@testing-library/react-native"

/** Presses a button once it is shown. It does not wait for a promise that the handler returns. */
export async function pressButton(name: string | RegExp) {
	const button = await screen.findByRole("button", { name })
	await act(async () => void fireEvent.press(button))
}
