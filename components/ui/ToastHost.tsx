import { Platform } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { FullWindowOverlay } from "react-native-screens"
import ToastManager, { type ToastParams } from "toastify-react-native"
import { ToastMessage } from "./ToastMessage"

// Keeps the screen header's buttons reachable while a toast is shown.
const HEADER_CLEARANCE = 68

function renderToast({ type, text1 }: ToastParams) {
	return <ToastMessage type={type} message={text1} />
}

export function ToastHost() {
	const insets = useSafeAreaInsets()
	const manager = (
		<ToastManager
			config={{ success: renderToast, error: renderToast, info: renderToast }}
			topOffset={insets.top + HEADER_CLEARANCE}
			useModal={false}
			showProgressBar={false}
		/>
	)
	if (Platform.OS !== "ios") return manager

	// iOS presents modal screens above the root view.
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
			{manager}
		</FullWindowOverlay>
	)
}
