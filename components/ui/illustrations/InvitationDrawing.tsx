import { Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function InvitationDrawing() {
	return (
		<>
			<Path d="M54 112l66-52l66 52v40H54z" fill={colors.maroon} />
			<Rect x={72} y={56} width={96} height={104} rx={16} fill={colors.white} />
			<Path d="M120 116c-34-20-16-48 0-30c16-18 34 10 0 30z" fill={colors.pink} />
			<Path d="M186 110v58a20 20 0 0 1-20 20H74z" fill={colors.raspberry} />
			<Path d="M54 110v58a20 20 0 0 0 20 20h92a20 20 0 0 0 13-5z" fill={colors.pink} />
		</>
	)
}
