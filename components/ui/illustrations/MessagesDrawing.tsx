import { Circle, Path } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function MessagesDrawing() {
	return (
		<>
			<Path
				d="M132 108h38a26 26 0 0 1 26 26v46a6 6 0 0 1-6 6h-58a26 26 0 0 1-26-26v-26a26 26 0 0 1 26-26z"
				fill={colors.yellow}
			/>
			<Path
				d="M78 58h54a30 30 0 0 1 30 30v28a30 30 0 0 1-30 30H54a6 6 0 0 1-6-6V88a30 30 0 0 1 30-30z"
				fill={colors.raspberry}
			/>
			<Circle cx={86} cy={94} r={5} fill={colors.white} />
			<Circle cx={124} cy={94} r={5} fill={colors.white} />
			<Path d="M94 107q11 10 22 0" stroke={colors.white} strokeWidth={5} />
			<Circle cx={136} cy={165} r={5} fill={colors.maroon} />
			<Circle cx={153} cy={165} r={5} fill={colors.maroon} />
			<Circle cx={170} cy={165} r={5} fill={colors.maroon} />
		</>
	)
}
