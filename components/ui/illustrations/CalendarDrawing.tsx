import { Circle, Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function CalendarDrawing() {
	return (
		<>
			<Rect x={56} y={74} width={128} height={116} rx={26} fill={colors.raspberry} />
			<Rect x={56} y={66} width={128} height={114} rx={26} fill={colors.white} />
			<Path d="M56 90a26 26 0 0 1 26-26h76a26 26 0 0 1 26 26v14H56z" fill={colors.pink} />
			<Rect x={84} y={48} width={14} height={34} rx={7} fill={colors.maroon} />
			<Rect x={142} y={48} width={14} height={34} rx={7} fill={colors.maroon} />
			<Circle cx={101} cy={133} r={5} fill={colors.maroon} />
			<Circle cx={139} cy={133} r={5} fill={colors.maroon} />
			<Path d="M109 146q11 10 22 0" stroke={colors.maroon} strokeWidth={5} />
			<Circle cx={86} cy={148} r={8} fill={colors.blush} />
			<Circle cx={154} cy={148} r={8} fill={colors.blush} />
		</>
	)
}
