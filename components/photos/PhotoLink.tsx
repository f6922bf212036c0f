import { useNavigation } from "@react-navigation/native"
import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { Pressable, type ViewProps } from "react-native"
import type { PhotoReference } from "@/types/api"
import { PhotoImage } from "./PhotoImage"

interface PhotoLinkProps extends Pick<
	ViewProps,
	"className" | "style" | "children" | "accessibilityActions" | "onAccessibilityAction"
> {
	photo: PhotoReference
	/** The photos that the gallery pages through. Defaults to `photo` alone. */
	photos?: PhotoReference[]
	onLongPress?: () => void
}

/** A thumbnail that opens the gallery. */
export function PhotoLink({
	photo,
	photos = [photo],
	className,
	children,
	...pressableProps
}: PhotoLinkProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const index = photos.indexOf(photo)

	return (
		<Pressable
			role="button"
			aria-label={t("photos.position", { number: index + 1, total: photos.length })}
			onPress={() => navigation.navigate("Gallery", { photos, initialIndex: index })}
			className={clsx("overflow-hidden active:opacity-80", className)}
			{...pressableProps}
		>
			<PhotoImage photo={photo} className="flex-1" />
			{children}
		</Pressable>
	)
}
