import { act, fireEvent, renderHook, screen } from "@testing-library/react-native"
import { UiProvider } from "@/components/ui/UiProvider"
import { useConfirm } from "./ConfirmContext"

const OPTIONS = { title: "Slette?", message: "Svarene blir borte.", confirmLabel: "Slett" }

function requestConfirmations(count: number) {
	const { result } = renderHook(useConfirm, { wrapper: UiProvider })
	let answers: Promise<boolean>[] = []
	act(() => {
		answers = Array.from({ length: count }, () => result.current(OPTIONS))
	})
	return Promise.all(answers)
}

test.each([
	["Slett", true],
	["Avbryt", false],
])("pressing %s resolves to %s", async (name, expected) => {
	const answers = requestConfirmations(1)

	fireEvent.press(screen.getByRole("button", { name }))

	expect(await answers).toEqual([expected])
})

test("a second request declines the first", async () => {
	const answers = requestConfirmations(2)

	fireEvent.press(screen.getByRole("button", { name: "Slett" }))

	expect(await answers).toEqual([false, true])
})
