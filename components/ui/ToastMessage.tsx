import { Pressable } from "react-native"
import { Toast, type ToastType } from "toastify-react-native"
import { shadows, type ColorName } from "@/helpers/theme"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"

// Keeps the screen header's buttons reachable while a toast is shown.
export const HEADER_CLEARANCE = 68

const APPEARANCES: Record<ToastType, { icon: IconName; background: ColorName }> = {
	success: { icon: "checkmark-circle", background: "success" },
	error: { icon: "alert-circle", background: "danger" },
	info: { icon: "information-circle", background: "foreground" },
}

interface ToastMessageProps {
	type: ToastType
	message: string
}

export function ToastMessage({ type, message }: ToastMessageProps) {
	const { icon, background } = APPEARANCES[type]

	return (
		<Pressable
			role="alert"
			onPress={Toast.hide}
			className={`max-w-[92%] flex-row items-center gap-2 rounded-button px-4 py-3 bg-${background}`}
			style={shadows.floating}
		>
			<Icon name={icon} color="surface" />
			<AppText variant="captionStrong" color="surface" className="shrink">
				{message}
			</AppText>
		</Pressable>
	)
}
