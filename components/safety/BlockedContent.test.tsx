import { fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { UiProvider } from "@/components/ui/UiProvider"
import { BlockedContent } from "./BlockedContent"

function buildBlockedMessage(text: string) {
	return (
		<BlockedContent isBlocked kind="message" contentId={text}>
			<Text>{text}</Text>
		</BlockedContent>
	)
}

test("shows the content only after a press", () => {
	render(buildBlockedMessage("first"), { wrapper: UiProvider })
	expect(screen.queryByText("first")).toBeNull()

	fireEvent.press(screen.getByText("Vis"))

	expect(screen.getByText("first")).toBeOnTheScreen()
})

test("collapses when a list recycles the row for other content", () => {
	render(buildBlockedMessage("first"), { wrapper: UiProvider })
	fireEvent.press(screen.getByText("Vis"))

	screen.rerender(buildBlockedMessage("second"))

	expect(screen.queryByText("second")).toBeNull()
})
