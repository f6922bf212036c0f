import { act, waitFor } from "@testing-library/react-native"
import { registerTaskAsync } from "expo-background-task"
import { visibleTargetId } from "@/services/notifications/visibleTargetId"
import { buildConversation } from "@/test/factories/conversations"
import { buildNotification } from "@/test/factories/notifications"
import { expoNotifications, listShownTexts, shownRequests } from "@/test/support/expoNotifications"
import { sendServerFrame } from "@/test/support/fakeWebSocket"
import { mockRoute } from "@/test/support/mockApi"
import { renderSignedIn } from "@/test/support/render"
import type { NotificationEntity } from "@/types/api"

/** Sends the frames, and waits until the last one is shown. */
async function pushNotifications(...notifications: NotificationEntity[]) {
	await act(async () => {
		for (const notification of notifications)
			sendServerFrame({ type: "notification.new", notification })
	})
	await waitFor(() =>
		expect([...shownRequests.values()].at(-1)?.content.data?.targetId).toBe(
			notifications.at(-1)?.targetId,
		),
	)
}

test("registers the device and the background task", async () => {
	const requests = mockRoute("put", "/push/device", () => ({ token: "push-token" }))

	await renderSignedIn(<></>)

	await waitFor(() =>
		expect(registerTaskAsync).toHaveBeenCalledWith("background-sync", { minimumInterval: 15 }),
	)
	expect(requests[0]?.body).toEqual({ deviceId: expect.any(String) })
})

test("shows a notification from the socket on its type's channel", async () => {
	await renderSignedIn(<></>)

	await pushNotifications(buildNotification())

	expect([...shownRequests.values()]).toMatchObject([
		{
			content: { title: "Kari Hansen inviterer", body: "Akedag" },
			trigger: { channelId: "events" },
		},
	])
})

test("shows a repeated notification once", async () => {
	const notification = buildNotification()
	await renderSignedIn(<></>)

	await pushNotifications(notification, notification, buildNotification())

	expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2)
})

test("names the group of a photo message", async () => {
	const conversation = buildConversation({ kind: "group", name: "Turkomiteen" })
	await renderSignedIn(<></>, { entities: [conversation] })

	await pushNotifications(
		buildNotification({ kind: "message", targetId: conversation.id, subject: "" }),
	)

	expect(listShownTexts()).toEqual(["Kari Hansen · Turkomiteen: Bilde"])
})

test("shows a subject as it was typed", async () => {
	const subject = "<b>x</b> {{name}} $t(common.save) $&"
	await renderSignedIn(<></>)

	await pushNotifications(buildNotification({ subject, actor: null }))

	expect(listShownTexts()).toEqual([`En foresatt inviterer: ${subject}`])
})

test("shows nothing about the item on screen", async () => {
	const notification = buildNotification()
	await renderSignedIn(<></>)
	await act(async () => visibleTargetId.setValue(notification.targetId))

	await pushNotifications(notification, buildNotification({ subject: "Dugnad" }))

	expect(listShownTexts()).toEqual(["Kari Hansen inviterer: Dugnad"])
})

test("dismisses what is shown at sign-out", async () => {
	const { device } = await renderSignedIn(<></>)
	await pushNotifications(buildNotification())

	await act(device.manager.signOut)

	expect(listShownTexts()).toEqual([])
})
