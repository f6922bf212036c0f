import { clsx } from "clsx"
import { clamp } from "es-toolkit"
import { Pressable, View } from "react-native"
import { PhotoLink } from "@/components/photos/PhotoLink"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import { LinkedText } from "@/components/ui/LinkedText"
import { formatTime } from "@/helpers/dates"
import { getToneById } from "@/helpers/theme"
import type { ThreadRow } from "@/helpers/thread"
import { useMessageAccessibility } from "@/hooks/useMessageAccessibility"

const MIN_ASPECT_RATIO = 0.75
const MAX_ASPECT_RATIO = 2
const RADIUS = 20
const JOINED_RADIUS = 6

interface MessageContentProps {
	row: ThreadRow
	senderLabel: string | undefined
	onLongPress: () => void
}

export function MessageContent({ row, senderLabel, onLongPress }: MessageContentProps) {
	const { message, isGroupStart, isGroupEnd } = row
	const { isOwn, photo, text, pendingWrite } = message
	const { label, actionProps } = useMessageAccessibility(message, onLongPress)
	const topRadius = isGroupStart ? RADIUS : JOINED_RADIUS
	// Android swaps the two corners that `rounded-se` and `rounded-es` refer to.
	const cornerStyle = isOwn
		? { borderTopEndRadius: topRadius, borderBottomEndRadius: JOINED_RADIUS }
		: { borderTopStartRadius: topRadius, borderBottomStartRadius: JOINED_RADIUS }
	const time = (
		<AppText variant="small" color={isOwn ? "on-primary" : "muted"} className="ms-auto">
			{formatTime(message.sentAt)}
		</AppText>
	)

	return (
		<Pressable
			// An accessible parent would hide the photo's own button from screen readers.
			accessible={!photo}
			role="article"
			aria-label={label}
			{...actionProps}
			style={{ borderRadius: RADIUS, ...cornerStyle }}
			onLongPress={onLongPress}
			className={clsx(
				"shrink border px-3.5 py-2 active:opacity-80",
				isOwn ? "border-primary bg-primary" : "border-border bg-surface",
				photo && "w-64",
			)}
		>
			{isGroupStart && !!senderLabel && (
				<View className="flex-row items-center gap-2">
					<AppText
						variant="captionStrong"
						color={getToneById(message.sender.id)}
						numberOfLines={2}
						className="shrink"
					>
						{senderLabel}
					</AppText>
					{time}
				</View>
			)}
			{photo && (
				<PhotoLink
					photo={photo}
					{...actionProps}
					onLongPress={onLongPress}
					className="-mx-1.5 my-0.5 rounded-xl"
					style={{
						aspectRatio: clamp(photo.width / photo.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO),
					}}
				/>
			)}
			<View className="flex-row flex-wrap items-end gap-x-2">
				{!!text && (
					<LinkedText
						text={text}
						color={isOwn ? "on-primary" : "foreground"}
						className="max-w-full"
					/>
				)}
				{pendingWrite && !isGroupEnd && (
					<View className="ms-auto pb-1">
						<Icon name="time-outline" size={13} color="on-primary" />
					</View>
				)}
				{!pendingWrite && !senderLabel && isGroupEnd && time}
			</View>
		</Pressable>
	)
}
