import { useEffect } from "react"
import { AppState } from "react-native"
import useSWR from "swr"
import { useServices } from "@/contexts/ServicesContext"
import { showErrorToast } from "@/services/api/errors"
import type { NotificationPermission } from "@/types/notifications"

interface PermissionState {
	/** Undefined while reading. */
	permission: NotificationPermission | undefined
	requestPermission: () => void
}

export function useNotificationPermission(): PermissionState {
	const { notificationScheduler } = useServices()
	const { data, mutate } = useSWR("notificationPermission", notificationScheduler.getPermission)

	useEffect(() => {
		const subscription = AppState.addEventListener("change", (state) => {
			if (state === "active") void mutate()
		})
		return () => subscription.remove()
	}, [mutate])

	function requestPermission() {
		mutate(notificationScheduler.requestPermission()).catch(showErrorToast)
	}

	return { permission: data, requestPermission }
}
