import { View } from "react-native"
import { useScreenReaderMessage } from "@/hooks/useScreenReaderMessage"
import { AppText } from "./AppText"
import { Icon } from "./Icon"

interface FieldErrorProps {
	message: string | null | undefined
}

export function FieldError({ message }: FieldErrorProps) {
	useScreenReaderMessage(message)
	if (!message) return null

	return (
		<View accessible role="alert" className="flex-row gap-1.5">
			<View className="pt-0.5">
				<Icon name="alert-circle" size={16} color="danger" />
			</View>
			<AppText variant="captionStrong" color="danger" className="shrink">
				{message}
			</AppText>
		</View>
	)
}
