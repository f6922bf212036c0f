import { Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function AnnouncementsDrawing() {
	return (
		<>
			<Path d="M88 142l10 40" stroke={colors.maroon} strokeWidth={20} />
			<Rect x={46} y={98} width={60} height={52} rx={22} fill={colors.raspberry} />
			<Path d="M90 98q36-4 62-30v112q-26-26-62-30z" fill={colors.pink} />
			<Rect x={144} y={60} width={20} height={128} rx={10} fill={colors.raspberry} />
			<Path d="M180 100l14-10M184 124h18M180 148l14 10" stroke={colors.yellow} strokeWidth={8} />
			<Path d="M64 116h12M64 132h12" stroke={colors.white} strokeWidth={5} />
		</>
	)
}
