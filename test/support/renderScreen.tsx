import { CommonActions } from "@react-navigation/native"
import { act, render, waitFor } from "@testing-library/react-native"
import { App } from "@/App"
import { navigationRef } from "@/navigation/stack"
import type { RootStackParamList, TabParamList } from "@/types/navigation"
import { waitForConnection, type RenderOptions } from "./render"
import { TestDevice } from "./session"

type ParamList = RootStackParamList & TabParamList

/** Renders the whole app for a signed-in user, and navigates to the screen or tab `name`. */
export async function renderScreen<Name extends keyof ParamList>(
	name: Name,
	options: RenderOptions & { params?: ParamList[Name] } = {},
) {
	const device = new TestDevice(options.services)
	const session = await device.signIn(options)
	render(<App services={device.services} />)
	await waitForConnection(session)
	await waitFor(() => expect(navigationRef.isReady()).toBe(true))
	await act(async () => navigationRef.dispatch(CommonActions.navigate(name, options.params)))
	return { device, session }
}
