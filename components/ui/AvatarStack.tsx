import { clsx } from "clsx"
import { View } from "react-native"
import { Avatar, type AvatarIdentity } from "./Avatar"

const MAX_AVATAR_COUNT = 3

interface AvatarStackProps {
	people: AvatarIdentity[]
	size?: number
}

export function AvatarStack({ people, size = 28 }: AvatarStackProps) {
	return (
		<View className="flex-row">
			{people.slice(0, MAX_AVATAR_COUNT).map(({ name, id = name, tone }, index) => (
				<View key={index} className={clsx("rounded-full bg-surface p-0.5", index > 0 && "-ms-2")}>
					{/* The overlap would cover a second initial. */}
					<Avatar name={[...name][0] ?? ""} id={id} tone={tone} size={size} />
				</View>
			))}
		</View>
	)
}
