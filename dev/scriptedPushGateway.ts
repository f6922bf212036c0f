import { randomUUID } from "expo-crypto"
import { listEntities } from "@/services/database/entities"
import type { Session } from "@/services/session/session"
import type { EntityType, NotificationEntity } from "@/types/api"
import type { PushGateway } from "@/types/notifications"

interface ScriptStep extends Pick<NotificationEntity, "kind" | "subject"> {
	/** The step targets the last stored entity of this type, and is skipped if there is none. */
	targetType: EntityType
}

const SCRIPT: ScriptStep[] = [
	{ kind: "message", targetType: "conversation", subject: "Har noen sett en blå lue?" },
	{ kind: "eventInvitation", targetType: "event", subject: "Vinterfest" },
	{ kind: "announcement", targetType: "announcement", subject: "Husk gymtøy i morgen." },
]

async function buildNotification(
	{ database }: Session,
	{ kind, subject, targetType }: ScriptStep,
): Promise<NotificationEntity | null> {
	const target = (await database.read((reader) => listEntities(reader, targetType))).at(-1)
	if (!target) return null
	return {
		type: "notification",
		id: randomUUID(),
		kind,
		targetId: target.id,
		actor: { id: randomUUID(), firstName: "Kari", lastName: "Nordmann" },
		subject,
		isRead: false,
		createdAt: new Date().toISOString(),
	}
}

/** Plays `SCRIPT` instead of receiving from the server. */
export function createScriptedPushGateway(session: Session, stepIntervalMs = 5000): PushGateway {
	return {
		register: async (deviceId) => `scripted-${deviceId}`,
		onReceive(callback) {
			async function runStep(step: ScriptStep) {
				const notification = await buildNotification(session, step)
				if (notification) callback(notification)
			}

			const timers = SCRIPT.map((step, index) =>
				setTimeout(() => void runStep(step), (index + 1) * stepIntervalMs),
			)
			return () => timers.forEach((timer) => clearTimeout(timer))
		},
	}
}
