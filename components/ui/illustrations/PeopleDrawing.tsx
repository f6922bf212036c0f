import { Circle, Path } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function PeopleDrawing() {
	return (
		<>
			<Circle cx={70} cy={106} r={19} fill={colors.yellow} />
			<Path d="M40 160a30 30 0 0 1 60 0v16H50a10 10 0 0 1-10-10z" fill={colors.violet} />
			<Circle cx={170} cy={106} r={19} fill={colors.yellow} />
			<Path d="M140 160a30 30 0 0 1 60 0v6a10 10 0 0 1-10 10h-50z" fill={colors.teal} />
			<Path
				d="M78 168a42 42 0 0 1 84 0v10a12 12 0 0 1-12 12H90a12 12 0 0 1-12-12z"
				fill={colors.raspberry}
			/>
			<Circle cx={120} cy={88} r={31} fill={colors.pink} />
			<Circle cx={109} cy={84} r={4} fill={colors.maroon} />
			<Circle cx={131} cy={84} r={4} fill={colors.maroon} />
			<Path d="M111 98q9 8 18 0" stroke={colors.white} strokeWidth={5} />
		</>
	)
}
