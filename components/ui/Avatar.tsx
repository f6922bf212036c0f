import { clsx } from "clsx"
import { memo } from "react"
import { Text, View } from "react-native"
import { getInitials } from "@/helpers/names"
import { getToneById, type Tone } from "@/helpers/theme"

export interface AvatarIdentity {
	name: string
	/** Selects the tint when `tone` is not given. */
	id?: string
	tone?: Tone
}

interface AvatarProps extends AvatarIdentity {
	size?: number
	/** For a class: a rounded square with the first characters of `name` instead of initials. */
	square?: boolean
}

/** Returns "10A" for "10A" and "Bl" for "Blåbær". */
function abbreviateClassName(name: string): string {
	const characters = [...name.trim()]
	return characters.slice(0, characters.length > 3 ? 2 : 3).join("")
}

export const Avatar = memo(function Avatar({
	name,
	id = name,
	tone = getToneById(id),
	size = 44,
	square = false,
}: AvatarProps) {
	return (
		<View
			aria-hidden
			className={clsx(
				"items-center justify-center",
				`bg-${tone}-tint`,
				square ? "rounded-field" : "rounded-full",
			)}
			style={{ width: size, height: size }}
		>
			<Text
				allowFontScaling={false}
				className={`font-extrabold text-${tone}`}
				style={{ fontSize: Math.max(Math.round(size * 0.36), 12) }}
			>
				{square ? abbreviateClassName(name) : getInitials(name)}
			</Text>
		</View>
	)
})
