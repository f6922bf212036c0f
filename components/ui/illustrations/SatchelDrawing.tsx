import { Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function SatchelDrawing() {
	return (
		<>
			<Path d="M98 66v-6a22 20 0 0 1 44 0v6" stroke={colors.maroon} strokeWidth={9} />
			<Rect x={46} y={126} width={148} height={52} rx={16} fill={colors.maroon} />
			<Rect x={60} y={64} width={120} height={126} rx={30} fill={colors.raspberry} />
			<Path
				d="M60 94a30 30 0 0 1 30-30h60a30 30 0 0 1 30 30v20a22 22 0 0 1-22 22H82a22 22 0 0 1-22-22z"
				fill={colors.pink}
			/>
			<Rect x={86} y={118} width={16} height={30} rx={8} fill={colors.yellow} />
			<Rect x={138} y={118} width={16} height={30} rx={8} fill={colors.yellow} />
			<Path d="M104 162q16 14 32 0" stroke={colors.white} strokeWidth={6} />
		</>
	)
}
