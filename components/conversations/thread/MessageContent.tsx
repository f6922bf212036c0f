import { clsx } from "clsx"
import { clamp } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { PhotoLink } from "@/components/photos/PhotoLink"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import { LinkedText } from "@/components/ui/LinkedText"
import { formatTime } from "@/helpers/dates"
import { getToneById } from "@/helpers/theme"
import type { ThreadRow } from "@/helpers/thread"

const MIN_ASPECT_RATIO = 0.75
const MAX_ASPECT_RATIO = 2

interface MessageContentProps {
	row: ThreadRow
	senderLabel: string | undefined
	onLongPress: () => void
}

export function MessageContent({ row, senderLabel, onLongPress }: MessageContentProps) {
	const { t } = useTranslation()
	const { message, isGroupStart, isGroupEnd } = row
	const { isOwn, photo, text, pendingWrite } = message
	const time = (
		<AppText variant="small" color={isOwn ? "on-primary" : "muted"} className="ms-auto">
			{formatTime(message.sentAt)}
		</AppText>
	)

	return (
		<Pressable
			// An accessible parent would hide the photo's own button from screen readers.
			accessible={!photo}
			accessibilityActions={[{ name: "longpress", label: t("common.moreActions") }]}
			onAccessibilityAction={onLongPress}
			onLongPress={onLongPress}
			className={clsx(
				"shrink rounded-[20px] border px-3.5 py-2 active:opacity-80",
				isOwn
					? "rounded-ee-md border-primary bg-primary"
					: "rounded-es-md border-border bg-surface",
				!isGroupStart && (isOwn ? "rounded-se-md" : "rounded-ss-md"),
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
