import { useTranslation } from "react-i18next"
import type { CalendarFeedState } from "@/types/api"
import { useConfirmedMutation } from "./useConfirmedMutation"
import { useMutation } from "./useMutation"
import { useStoredResource } from "./useStoredResource"
import { useStoredValue } from "./useStoredValue"

const RESOURCE_KEY = "calendarFeed"

interface CalendarFeed {
	/** Null while the feed is off or has not been fetched. */
	url: string | null
	errorMessage: string | null
	isSaving: boolean
	retry: () => void
	enableFeed: () => Promise<boolean>
	revokeFeed: () => Promise<boolean>
}

export function useCalendarFeed(): CalendarFeed {
	const { t } = useTranslation()
	const { data, errorMessage, retry } = useStoredResource(RESOURCE_KEY, (api) =>
		api.GET("/me/calendar-feed"),
	)
	const [, storeState] = useStoredValue<CalendarFeedState>("resources", RESOURCE_KEY)
	const creation = useMutation((api) => api.PUT("/me/calendar-feed"), { onSuccess: storeState })
	const revocation = useConfirmedMutation(
		{
			title: t("calendarFeed.revokeTitle"),
			message: t("calendarFeed.revokeMessage"),
			confirmLabel: t("calendarFeed.revoke"),
		},
		(api) => api.DELETE("/me/calendar-feed"),
		{ onSuccess: storeState },
	)

	return {
		url: data?.url ?? null,
		errorMessage,
		isSaving: creation.isMutating || revocation.isMutating,
		retry,
		enableFeed: creation.mutate,
		revokeFeed: revocation.mutate,
	}
}
