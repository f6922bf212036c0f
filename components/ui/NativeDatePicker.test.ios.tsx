import { fireEvent, render, screen, waitFor } from "@testing-library/react-native"
import { NativeDatePicker } from "./NativeDatePicker"
import { UiProvider } from "./UiProvider"

const SELECTED_DATE = new Date("2027-01-16T11:00")

function selectDate() {
	const onChange = jest.fn()
	render(
		<NativeDatePicker
			label="Start"
			mode="date"
			value={null}
			valueText=""
			initialDate={new Date()}
			onChange={onChange}
		>
			{null}
		</NativeDatePicker>,
		{ wrapper: UiProvider },
	)
	fireEvent.press(screen.getByRole("button", { name: "Start" }))
	fireEvent(screen.getByTestId("date-picker"), "valueChange", {}, SELECTED_DATE)
	return onChange
}

test("commits the selection when the user presses Done", () => {
	const onChange = selectDate()

	fireEvent.press(screen.getByRole("button", { name: "Ferdig" }))

	expect(onChange).toHaveBeenCalledWith(SELECTED_DATE)
})

test("discards the selection when the user closes the sheet", async () => {
	const onChange = selectDate()

	fireEvent.press(screen.getByRole("button", { name: "Lukk" }))

	await waitFor(() => expect(screen.queryByTestId("date-picker")).not.toBeOnTheScreen())
	expect(onChange).not.toHaveBeenCalled()
})
