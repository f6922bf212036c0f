import { View } from "react-native"
import Svg, { Circle, G } from "react-native-svg"
import { useColors } from "@/contexts/ThemeContext"
import { illustrationColors } from "@/helpers/theme"
import { AnnouncementsDrawing } from "./illustrations/AnnouncementsDrawing"
import { CalendarDrawing } from "./illustrations/CalendarDrawing"
import { CouncilDrawing } from "./illustrations/CouncilDrawing"
import { ErrorDrawing } from "./illustrations/ErrorDrawing"
import { FriendsDrawing } from "./illustrations/FriendsDrawing"
import { HourglassDrawing } from "./illustrations/HourglassDrawing"
import { InvitationDrawing } from "./illustrations/InvitationDrawing"
import { LockedDrawing } from "./illustrations/LockedDrawing"
import { MessagesDrawing } from "./illustrations/MessagesDrawing"
import { NotificationsDrawing } from "./illustrations/NotificationsDrawing"
import { PeopleDrawing } from "./illustrations/PeopleDrawing"
import { SatchelDrawing } from "./illustrations/SatchelDrawing"
import { SearchDrawing } from "./illustrations/SearchDrawing"

const DRAWINGS = {
	satchel: SatchelDrawing,
	calendar: CalendarDrawing,
	announcements: AnnouncementsDrawing,
	messages: MessagesDrawing,
	people: PeopleDrawing,
	friends: FriendsDrawing,
	invitation: InvitationDrawing,
	search: SearchDrawing,
	council: CouncilDrawing,
	notifications: NotificationsDrawing,
	hourglass: HourglassDrawing,
	locked: LockedDrawing,
	error: ErrorDrawing,
}

export type IllustrationName = keyof typeof DRAWINGS

interface IllustrationProps {
	name: IllustrationName
	size: number
}

export function Illustration({ name, size }: IllustrationProps) {
	const colors = useColors()
	const Drawing = DRAWINGS[name]

	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 240 240">
				<Circle cx={120} cy={122} r={104} fill={colors["primary-tint"]} />
				<Circle cx={30} cy={52} r={12} fill={illustrationColors.yellow} />
				<Circle cx={206} cy={44} r={6} fill={illustrationColors.violet} />
				<Circle cx={216} cy={176} r={10} fill={illustrationColors.teal} />
				<Circle cx={22} cy={184} r={5} fill={illustrationColors.blue} />
				<G fill="none" strokeLinecap="round" strokeLinejoin="round">
					<Drawing />
				</G>
			</Svg>
		</View>
	)
}
