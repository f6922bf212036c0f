import Svg, { Ellipse, Path } from "react-native-svg"
import { useColors } from "@/contexts/ThemeContext"
import { illustrationColors } from "@/helpers/theme"

export function BalloonDrawing() {
	const colors = useColors()

	return (
		<Svg aria-hidden width={30} height={44} viewBox="0 0 30 44" fill="none" strokeLinecap="round">
			<Path d="M15 30c-4 5 5 7 1 13" stroke={colors.warning} strokeWidth={1.5} />
			<Path d="M15 26l3.5 5.5h-7z" fill={illustrationColors.raspberry} />
			<Ellipse cx={15} cy={14.5} rx={12} ry={14} fill={illustrationColors.pink} />
			<Path d="M8 12c.5-3 2-5 4-6" stroke={illustrationColors.blush} strokeWidth={2.5} />
		</Svg>
	)
}
