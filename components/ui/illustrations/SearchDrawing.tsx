import { Circle, Path } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function SearchDrawing() {
	return (
		<>
			<Path d="M146 148l32 32" stroke={colors.maroon} strokeWidth={22} />
			<Circle cx={108} cy={110} r={56} fill={colors.raspberry} />
			<Circle cx={108} cy={110} r={42} fill={colors.white} />
			<Circle cx={89} cy={104} r={5} fill={colors.maroon} />
			<Circle cx={127} cy={104} r={5} fill={colors.maroon} />
			<Path d="M97 117q11 10 22 0" stroke={colors.maroon} strokeWidth={5} />
		</>
	)
}
