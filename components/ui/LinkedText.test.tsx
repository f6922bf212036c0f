import { fireEvent, render, screen } from "@testing-library/react-native"
import { openURL } from "expo-linking"
import { LinkedText } from "./LinkedText"
import { UiProvider } from "./UiProvider"

jest.useFakeTimers()

test("opens an address that has no scheme over HTTPS", () => {
	render(<LinkedText text="Se ut.no/tur." />, { wrapper: UiProvider })

	fireEvent.press(screen.getByRole("link"))

	expect(openURL).toHaveBeenCalledWith("https://ut.no/tur")
})

test("does not link a file URL", () => {
	render(<LinkedText text="file:///data/notes.txt" />, { wrapper: UiProvider })

	expect(screen.queryByRole("link")).toBeNull()
})

test("shows a toast when no app can open the link", async () => {
	jest.mocked(openURL).mockRejectedValueOnce(new Error("No handler for mailto."))
	render(<LinkedText text="kari@example.com" />, { wrapper: UiProvider })

	fireEvent.press(screen.getByRole("link"))

	expect(await screen.findByText("Fant ingen app som kan åpne lenken.")).toBeOnTheScreen()
})
