import { useEffect } from "react"
import { Platform } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { FullWindowOverlay } from "react-native-screens"
import ToastManager, { type ToastParams } from "toastify-react-native"
import { useStore } from "@/hooks/useStore"
import { visibleToast } from "@/lib/toast"
import { overlayStack } from "./overlayStack"
import { HEADER_CLEARANCE, ToastMessage } from "./ToastMessage"

export function ToastHost() {
	const insets = useSafeAreaInsets()
	const hasOverlay = useStore(overlayStack).length > 0

	// ToastManager does not call `onHide` when it unmounts.
	useEffect(() => () => visibleToast.setValue(null), [])

	function renderToast({ type, text1 }: ToastParams) {
		return hasOverlay ? null : <ToastMessage type={type} message={text1} />
	}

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
