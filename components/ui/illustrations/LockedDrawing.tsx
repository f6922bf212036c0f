import { Circle, Path, Rect } from "react-native-svg"
import { illustrationColors as colors } from "@/helpers/theme"

export function LockedDrawing() {
	return (
		<>
			<Path d="M90 108V84a30 30 0 0 1 60 0v24" stroke={colors.yellow} strokeWidth={15} />
			<Rect x={64} y={102} width={112} height={88} rx={26} fill={colors.raspberry} />
			<Path d="M64 128a26 26 0 0 1 26-26h60a26 26 0 0 1 26 26z" fill={colors.pink} />
			<Circle cx={120} cy={150} r={11} fill={colors.white} />
			<Path d="M120 154v17" stroke={colors.white} strokeWidth={9} />
		</>
	)
}
