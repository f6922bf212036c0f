import { useEffect } from "react"
import { useSession } from "@/contexts/SessionContext"
import { useAppliedPreferences } from "@/hooks/useAppliedPreferences"
import { useQueryInvalidation } from "@/hooks/useDatabaseQuery"
import { useNotificationReadTracking } from "@/hooks/useNotificationReadTracking"
import { useNotificationTaps } from "@/hooks/useNotificationTaps"
import { usePushDelivery } from "@/hooks/usePushDelivery"
import { useReminderScheduling } from "@/hooks/useReminderScheduling"
import { useWriteRejections } from "@/hooks/useWriteRejections"

/** Runs the hooks that are active for as long as a user is signed in, whatever the screen. */
export function SessionEffects() {
	const session = useSession()

	useQueryInvalidation()
	useAppliedPreferences()
	useReminderScheduling()
	usePushDelivery()
	useNotificationTaps()
	useNotificationReadTracking()
	useWriteRejections()
	useEffect(() => session.start(), [session])

	return null
}
