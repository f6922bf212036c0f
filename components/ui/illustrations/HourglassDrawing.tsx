import { Circle, Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function HourglassDrawing() {
	return (
		<>
			<Path
				d="M80 62h80v14c0 24-16 34-28 46c12 12 28 22 28 46v14H80v-14c0-24 16-34 28-46c-12-12-28-22-28-46z"
				fill={colors.white}
				stroke={colors.pink}
				strokeWidth={7}
			/>
			<Path d="M88 178c2-18 18-24 32-30c14 6 30 12 32 30z" fill={colors.yellow} />
			<Path d="M120 122v14" stroke={colors.yellow} strokeWidth={5} />
			<Rect x={64} y={46} width={112} height={20} rx={10} fill={colors.raspberry} />
			<Rect x={64} y={178} width={112} height={20} rx={10} fill={colors.raspberry} />
			<Circle cx={106} cy={84} r={4.5} fill={colors.maroon} />
			<Circle cx={134} cy={84} r={4.5} fill={colors.maroon} />
			<Path d="M112 96q8 8 16 0" stroke={colors.maroon} strokeWidth={4.5} />
		</>
	)
}
