import { compact, uniqBy } from "es-toolkit"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import type { AccessibilityProps } from "react-native"
import { formatTime } from "@/helpers/dates"
import { findLinks } from "@/helpers/links"
import { getFullName } from "@/helpers/names"
import type { ThreadMessage } from "@/helpers/thread"
import { openLink } from "@/services/device/links"

interface MessageAccessibility {
	/** Includes the sender and the time, which not every bubble displays. */
	label: string
	actionProps: Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction">
}

/** A screen reader treats a bubble as one element, so its menu and its links become actions. */
export function useMessageAccessibility(
	{ sender, text, sentAt, pendingWrite }: ThreadMessage,
	onLongPress: () => void,
): MessageAccessibility {
	const { t } = useTranslation()
	const links = useMemo(() => uniqBy(findLinks(text), ({ href }) => href), [text])

	return {
		label: compact([getFullName(sender), text, !pendingWrite && formatTime(sentAt)]).join(", "),
		actionProps: {
			accessibilityActions: [
				{ name: "longpress", label: t("common.moreActions") },
				...links.map(({ href, value }) => ({ name: href, label: value })),
			],
			onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
				actionName === "longpress" ? onLongPress() : openLink(actionName),
		},
	}
}
