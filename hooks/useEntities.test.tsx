import { act, screen, waitFor } from "@testing-library/react-native"
import { buildChild, buildGuardian } from "@/test/factories/people"
import { publishChanges } from "@/test/support/mockApi"
import { renderHookSignedIn, renderSignedIn } from "@/test/support/render"
import { useDatabaseQuery } from "./useDatabaseQuery"
import { useEntities, useEntity } from "./useEntities"

const child = buildChild()

test("shows a change that the socket announces", async () => {
	const { result } = await renderHookSignedIn(() => useEntities("child"))
	expect(result.current).toEqual([])

	publishChanges([child])

	await waitFor(() => expect(result.current).toEqual([child]))
})

test("does not rerun a query when another type changes", async () => {
	const read = jest.fn(async () => 1)
	const { session } = await renderHookSignedIn(() => useDatabaseQuery(["child"], ["count"], read))

	publishChanges([buildGuardian()])
	await act(session.refresh)

	expect(read).toHaveBeenCalledTimes(1)
})

test("never renders an entity that was removed while its screen was closed", async () => {
	const handleRender = jest.fn()
	function ChildReader() {
		handleRender(useEntity("child", child.id))
		return null
	}
	const { session } = await renderSignedIn(<ChildReader />, { entities: [child] })
	expect(handleRender).toHaveBeenLastCalledWith(child)
	screen.rerender(<></>)
	publishChanges([], [child])
	await act(session.refresh)
	handleRender.mockClear()

	screen.rerender(<ChildReader />)

	await waitFor(() => expect(handleRender).toHaveBeenLastCalledWith(null))
	expect(handleRender).not.toHaveBeenCalledWith(child)
})
