import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/Icon"

interface RemovePhotoButtonProps {
	index: number
	onPress: () => void
}

/** Sits in the corner of its parent. */
export function RemovePhotoButton({ index, onPress }: RemovePhotoButtonProps) {
	const { t } = useTranslation()

	return (
		<Pressable
			role="button"
			aria-label={t("photos.remove", { number: index + 1 })}
			onPress={() => onPress()}
			className="absolute end-0 top-0 h-11 w-11 items-end p-1.5 active:opacity-60"
		>
			<View className="h-6 w-6 items-center justify-center rounded-full bg-foreground">
				<Icon name="close" size={16} color="surface" />
			</View>
		</Pressable>
	)
}
