import { act, fireEvent, screen } from "@testing-library/react-native"

/** Waits until the control is shown and enabled, and presses it. */
export async function pressByRole(role: string, name: string | RegExp) {
	const control = await screen.findByRole(role, { name, disabled: false })
	// `fireEventAsync` would block on a handler that awaits a confirmation dialog.
	await act(async () => void fireEvent.press(control))
}
