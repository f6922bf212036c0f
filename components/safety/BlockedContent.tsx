import { useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"

interface BlockedContentProps {
	kind: "message" | "comment"
	contentId: string
	isBlocked: boolean
	children: ReactNode
}

/** Collapses `children` to one line while `isBlocked`, until the user asks to see them. */
export function BlockedContent({ kind, contentId, isBlocked, children }: BlockedContentProps) {
	const { t } = useTranslation()
	// FlashList recycles rows, so a boolean would also expand the next message shown in this row.
	const [expandedId, setExpandedId] = useState<string | null>(null)
	if (!isBlocked || expandedId === contentId) return children

	return (
		<Pressable
			role="button"
			className="min-h-11 flex-row items-center gap-2 active:opacity-60"
			onPress={() => setExpandedId(contentId)}
		>
			<Icon name="ban-outline" size={16} color="muted" />
			<AppText variant="caption" color="muted" className="shrink">
				{t(`safety.collapsed.${kind}`)}
			</AppText>
			<AppText variant="captionStrong" color="primary">
				{t("safety.collapsed.show")}
			</AppText>
		</Pressable>
	)
}
