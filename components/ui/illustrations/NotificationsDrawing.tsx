import { Circle, Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function NotificationsDrawing() {
	return (
		<>
			<Circle cx={120} cy={58} r={11} fill={colors.maroon} />
			<Circle cx={120} cy={176} r={18} fill={colors.maroon} />
			<Path d="M74 108a46 46 0 0 1 92 0q0 30 12 50H62q12-20 12-50z" fill={colors.yellow} />
			<Rect x={54} y={152} width={132} height={22} rx={11} fill={colors.raspberry} />
			<Circle cx={101} cy={110} r={5} fill={colors.maroon} />
			<Circle cx={139} cy={110} r={5} fill={colors.maroon} />
			<Path d="M109 123q11 10 22 0" stroke={colors.maroon} strokeWidth={5} />
			<Path d="M54 100q0-20 14-34M186 100q0-20-14-34" stroke={colors.pink} strokeWidth={7} />
		</>
	)
}
