import { Circle, Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function ErrorDrawing() {
	return (
		<>
			<Circle cx={116} cy={100} r={44} fill={colors.pink} />
			<Circle cx={158} cy={112} r={28} fill={colors.pink} />
			<Rect x={44} y={98} width={152} height={62} rx={31} fill={colors.pink} />
			<Circle cx={101} cy={114} r={5} fill={colors.maroon} />
			<Circle cx={139} cy={114} r={5} fill={colors.maroon} />
			<Path d="M109 134q11-10 22 0" stroke={colors.maroon} strokeWidth={5} />
			<Path d="M90 176l-4 12M122 178l-6 20M154 176l-4 12" stroke={colors.blue} strokeWidth={8} />
		</>
	)
}
