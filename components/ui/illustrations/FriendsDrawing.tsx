import { Circle, Ellipse, Path } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function FriendsDrawing() {
	return (
		<>
			<Path
				d="M76 146q14 30 44 54M164 146q-14 30-44 54M120 130v70"
				stroke={colors.raspberry}
				strokeWidth={4}
			/>
			<Ellipse cx={72} cy={116} rx={28} ry={33} fill={colors.violet} />
			<Ellipse cx={168} cy={116} rx={28} ry={33} fill={colors.teal} />
			<Path d="M120 124l10 16h-20z" fill={colors.raspberry} />
			<Ellipse cx={120} cy={86} rx={39} ry={45} fill={colors.pink} />
			<Circle cx={107} cy={82} r={4.5} fill={colors.maroon} />
			<Circle cx={133} cy={82} r={4.5} fill={colors.maroon} />
			<Path d="M109 98q11 10 22 0" stroke={colors.white} strokeWidth={5} />
			<Circle cx={120} cy={198} r={8} fill={colors.yellow} />
		</>
	)
}
