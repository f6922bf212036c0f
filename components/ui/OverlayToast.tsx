import { without } from "es-toolkit"
import { useEffect, useId } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useStore } from "@/hooks/useStore"
import { visibleToast } from "@/lib/toast"
import { overlayStack } from "./overlayStack"
import { HEADER_CLEARANCE, ToastMessage } from "./ToastMessage"

/** Shows the toast inside the topmost overlay, which covers ToastHost. */
export function OverlayToast() {
	const id = useId()
	const insets = useSafeAreaInsets()
	const toast = useStore(visibleToast)
	const isTopmost = useStore(overlayStack).at(-1) === id

	useEffect(() => {
		overlayStack.setValue([...overlayStack.getValue(), id])
		return () => overlayStack.setValue(without(overlayStack.getValue(), id))
	}, [id])

	if (!toast || !isTopmost) return null

	return (
		<View
			className="absolute inset-x-0 items-center"
			style={{ top: insets.top + HEADER_CLEARANCE }}
		>
			<ToastMessage {...toast} />
		</View>
	)
}
