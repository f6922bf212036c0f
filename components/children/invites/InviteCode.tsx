import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"

interface InviteCodeProps {
	label: string
	code: string
}

export function InviteCode({ label, code }: InviteCodeProps) {
	return (
		<View className="items-center rounded-field bg-accent-tint px-6 py-2">
			<AppText variant="smallStrong" color="accent">
				{label}
			</AppText>
			<AppText
				selectable
				variant="largeTitle"
				color="accent"
				className="text-center tracking-[2px]"
			>
				{code}
			</AppText>
		</View>
	)
}
