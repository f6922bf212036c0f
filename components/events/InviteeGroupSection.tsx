import { clsx } from "clsx"
import { compact } from "es-toolkit"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Icon } from "@/components/ui/Icon"
import type { InviteeGroup } from "@/helpers/invitees"
import { getFirstName } from "@/helpers/names"
import { useProfile } from "@/hooks/useProfile"
import type { Invitee } from "@/types/api"
import { InviteeList } from "./InviteeList"
import { RSVP_STATUS_CLASSES } from "./RsvpBar"

const PREVIEW_NAME_COUNT = 10

interface InviteeGroupSectionProps {
	group: InviteeGroup
}

export function InviteeGroupSection({ group }: InviteeGroupSectionProps) {
	const { t } = useTranslation()
	const profile = useProfile()
	const [isExpanded, setIsExpanded] = useState(false)
	const hasNames = group.invitees.length > 0

	function formatPreview({ child, responder }: Invitee): string | undefined {
		if (!responder) return child?.firstName
		const adultName =
			responder.id === profile.id ? t("events.invitees.you") : getFirstName(responder)
		return compact([adultName, child && `(${child.firstName})`]).join(" ")
	}

	const countLabel = t(`events.invitees.${group.status}`, { count: group.childCount })

	return (
		<View role="group" aria-label={countLabel}>
			<Pressable
				role="button"
				aria-expanded={isExpanded}
				disabled={!hasNames}
				onPress={() => setIsExpanded(!isExpanded)}
				className={clsx(
					"flex-row items-center gap-2 active:opacity-60",
					hasNames ? "min-h-11" : "min-h-9",
				)}
			>
				<View className={clsx("h-2 w-2 rounded-full", RSVP_STATUS_CLASSES[group.status])} />
				<View className="min-w-[102px] shrink">
					<AppText variant="captionStrong">{countLabel}</AppText>
					{group.siblingCount > 0 && (
						<AppText variant="small" color="muted">
							{t("events.invitees.siblings", { count: group.siblingCount })}
						</AppText>
					)}
				</View>
				<AppText variant="caption" color="muted" numberOfLines={1} className="flex-1">
					{!isExpanded && group.invitees.slice(0, PREVIEW_NAME_COUNT).map(formatPreview).join(", ")}
				</AppText>
				{hasNames && (
					<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="muted" />
				)}
			</Pressable>
			{isExpanded && hasNames && <InviteeList group={group} />}
		</View>
	)
}
