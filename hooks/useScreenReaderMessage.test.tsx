import { act, fireEvent, screen } from "@testing-library/react-native"
import { AccessibilityInfo, Platform } from "react-native"
import { showToast } from "@/lib/toast"
import nb from "@/locales/nb.json"
import { pressByRole } from "@/test/support/interactions"
import { setApiReachable } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

const announce = jest.mocked(
	Platform.OS === "ios"
		? AccessibilityInfo.announceForAccessibilityWithOptions
		: AccessibilityInfo.announceForAccessibility,
)
const getAnnouncedMessages = () => announce.mock.calls.map(([message]) => message)

beforeEach(() => announce.mockClear())

test("announces a field's error", async () => {
	await renderScreen("Profile")
	fireEvent.changeText(screen.getByLabelText("Fornavn"), "")

	await pressByRole("button", "Lagre")

	expect(getAnnouncedMessages()).toHaveLength(1)
	expect(screen.getByText(getAnnouncedMessages()[0]!)).toBeOnTheScreen()
})

test("announces being offline once, although Home shows the banner too", async () => {
	const { session } = await renderScreen("Notifications")

	setApiReachable(false)
	await act(session.refresh)

	expect(getAnnouncedMessages()).toEqual([expect.stringContaining(nb.sync.offlineTitle)])
})

test("announces a toast", () => {
	showToast("Lagret")

	expect(getAnnouncedMessages()).toEqual(["Lagret"])
})
