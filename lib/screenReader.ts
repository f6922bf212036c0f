import { AccessibilityInfo, Platform } from "react-native"

export function announceMessage(message: string): void {
	if (Platform.OS === "ios") {
		// Without `queue`, each of a form's errors would interrupt the previous one.
		AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
	} else {
		AccessibilityInfo.announceForAccessibility(message)
	}
}
