import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { VerifiedNameTag } from "./VerifiedNameTag"

interface VerifiedPersonProps {
	verifiedName: string
	description: string
}

export function VerifiedPerson({ verifiedName, description }: VerifiedPersonProps) {
	return (
		<View className="items-center gap-1.5 pb-1">
			<Avatar name={verifiedName} size={72} />
			<AppText role="heading" variant="title" className="max-w-full text-center">
				{verifiedName}
			</AppText>
			<AppText color="muted" className="max-w-full text-center">
				{description}
			</AppText>
			<VerifiedNameTag />
		</View>
	)
}
