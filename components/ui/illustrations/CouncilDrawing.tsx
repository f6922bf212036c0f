import { Circle, Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function CouncilDrawing() {
	return (
		<>
			<Path d="M120 76V40" stroke={colors.maroon} strokeWidth={6} />
			<Path d="M123 37l30 11-30 11z" fill={colors.yellow} />
			<Rect x={46} y={122} width={148} height={62} rx={14} fill={colors.raspberry} />
			<Path d="M80 104l40-32 40 32v80H80z" fill={colors.pink} />
			<Path d="M72 108l48-38 48 38" stroke={colors.maroon} strokeWidth={12} />
			<Circle cx={120} cy={114} r={13} fill={colors.white} />
			<Path d="M120 107v7h6" stroke={colors.maroon} strokeWidth={3} />
			<Path d="M104 184v-24a16 16 0 0 1 32 0v24z" fill={colors.maroon} />
			<Rect x={56} y={140} width={14} height={22} rx={6} fill={colors.yellow} />
			<Rect x={170} y={140} width={14} height={22} rx={6} fill={colors.yellow} />
		</>
	)
}
