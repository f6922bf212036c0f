import { act, render, renderHook, waitFor } from "@testing-library/react-native"
import type { ReactElement, ReactNode } from "react"
import { SessionProvider } from "@/components/session/SessionProvider"
import { UiProvider } from "@/components/ui/UiProvider"
import { ServicesContext } from "@/contexts/ServicesContext"
import type { Session } from "@/services/session/session"
import type { AppServices } from "@/types/services"
import { TestDevice, type SessionOptions } from "./session"

export interface RenderOptions extends SessionOptions {
	services?: Partial<AppServices>
}

/** Waits for the requests that a session makes when it starts. */
export async function waitForConnection(session: Session) {
	await waitFor(
		() => expect(session.socket.isOpen.getValue() || !session.isOnline.getValue()).toBe(true),
		{ interval: 5 },
	)
	await act(session.sync.syncNow)
}

async function renderInSession<Result>(
	options: RenderOptions,
	renderContent: (wrapper: (props: { children: ReactNode }) => ReactElement) => Result,
) {
	const device = new TestDevice(options.services)
	const session = await device.signIn(options)
	const result = renderContent(({ children }) => (
		<ServicesContext value={device.services}>
			<UiProvider>
				<SessionProvider session={session}>{children}</SessionProvider>
			</UiProvider>
		</ServicesContext>
	))
	await waitForConnection(session)
	return { ...result, device, session }
}

/** Renders a component for a signed-in user, without a navigator. */
export function renderSignedIn(element: ReactElement, options: RenderOptions = {}) {
	return renderInSession(options, (wrapper) => render(element, { wrapper }))
}

export function renderHookSignedIn<Result>(useHook: () => Result, options: RenderOptions = {}) {
	return renderInSession(options, (wrapper) => renderHook(useHook, { wrapper }))
}
