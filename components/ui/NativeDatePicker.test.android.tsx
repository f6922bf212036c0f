import { fireEvent, render, screen } from "@testing-library/react-native"
import { NativeDatePicker } from "./NativeDatePicker"
import { UiProvider } from "./UiProvider"

const { DateTimePickerAndroid } = jest.requireMock("@react-native-community/datetimepicker")

test("commits the time selected in the system dialog", () => {
	const onChange = jest.fn()
	const selectedDate = new Date("2027-01-16T18:30")
	render(
		<NativeDatePicker
			label="Slutt"
			mode="time"
			value={new Date("2027-01-16T11:00")}
			valueText="11.00"
			initialDate={new Date()}
			onChange={onChange}
		>
			{null}
		</NativeDatePicker>,
		{ wrapper: UiProvider },
	)

	fireEvent.press(screen.getByRole("button", { name: "Slutt" }))
	DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, selectedDate)

	expect(onChange).toHaveBeenCalledWith(selectedDate)
})
