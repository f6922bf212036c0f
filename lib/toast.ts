import { Toast, type ToastType } from "toastify-react-native"
import { Store } from "@/helpers/observable"
import { announceMessage } from "./screenReader"

const DURATION_MS: Record<ToastType, number> = { success: 3000, info: 4000, error: 6000 }

export const visibleToast = new Store<{ type: ToastType; message: string } | null>(null)

export function showToast(message: string, type: ToastType = "info"): void {
	Toast.show({
		type,
		text1: message,
		visibilityTime: DURATION_MS[type],
		onShow: () => visibleToast.setValue({ type, message }),
		onHide: () => visibleToast.setValue(null),
	})
	announceMessage(message)
}
