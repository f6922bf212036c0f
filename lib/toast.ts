import { AccessibilityInfo } from "react-native"
import { Toast, type ToastType } from "toastify-react-native"

const DURATION_MS: Record<ToastType, number> = { success: 3000, info: 4000, error: 6000 }

export function showToast(message: string, type: ToastType = "info"): void {
	Toast.show({ type, text1: message, visibilityTime: DURATION_MS[type] })
	AccessibilityInfo.announceForAccessibility(message)
}
