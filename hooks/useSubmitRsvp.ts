import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import type { RsvpAnswer } from "@/helpers/rsvps"
import { useEnqueue } from "./useEnqueue"

export function useSubmitRsvp(eventId: string, childId: string): (answer: RsvpAnswer) => void {
	const enqueue = useEnqueue()

	return (answer) => {
		void impactAsync(ImpactFeedbackStyle.Light)
		void enqueue({ kind: "rsvp", eventId, childId, answer })
	}
}
