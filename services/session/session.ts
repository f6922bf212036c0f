import { AppState } from "react-native"
import { Store } from "@/helpers/observable"
import { createApiClient, type ApiClient } from "@/services/api/client"
import { watchConnectivity } from "@/services/api/connectivity"
import { unwrap } from "@/services/api/unwrap"
import type { Database } from "@/services/database/database"
import { PendingWriteCache } from "@/services/queue/pendingWriteCache"
import { sendWrite } from "@/services/queue/sendWrite"
import { WriteQueue } from "@/services/queue/writeQueue"
import { SocketClient } from "@/services/socket/socketClient"
import { SyncEngine } from "@/services/sync/syncEngine"
import type { ProfileEntity, ServerFrame } from "@/types/api"
import type { PendingWrite } from "@/types/writes"

interface SessionOptions {
	apiUrl: string
	token: string
	profile: ProfileEntity
	database: Database
	hasSnapshot: boolean
	pendingWrites: PendingWrite[]
	onUnauthorized: () => void
}

/** Everything that belongs to one signed-in user. No part of it is reused for another. */
export class Session {
	readonly userId: string
	readonly token: string
	/** The profile when the session was opened. `useProfile` returns the current one. */
	readonly initialProfile: ProfileEntity
	readonly database: Database
	readonly api: ApiClient
	readonly sync: SyncEngine
	readonly socket: SocketClient
	readonly writeCache: PendingWriteCache
	readonly queue: WriteQueue
	/** The latest result of either NetInfo's probe or a request. */
	readonly isOnline = new Store(true)

	private readonly apiUrl: string
	private cleanups: (() => void)[] = []

	constructor({
		apiUrl,
		token,
		profile,
		database,
		hasSnapshot,
		pendingWrites,
		onUnauthorized,
	}: SessionOptions) {
		this.apiUrl = apiUrl
		this.userId = profile.id
		this.token = token
		this.initialProfile = profile
		this.database = database
		this.api = createApiClient(apiUrl, {
			token,
			onUnauthorized,
			onReachability: (isReachable) => this.isOnline.setValue(isReachable),
		})
		this.sync = new SyncEngine(this.api, database, hasSnapshot)
		this.socket = new SocketClient(() => this.fetchSocketUrl())
		this.writeCache = new PendingWriteCache(database, pendingWrites)
		this.queue = new WriteQueue(database, this.writeCache, this.sync, (write) =>
			sendWrite(this.api, this.socket, write),
		)
	}

	/** Connects, and keeps the data current until `stop`. A second call does nothing. */
	start(): void {
		if (this.cleanups.length > 0) return

		const appStateSubscription = AppState.addEventListener("change", (state) => {
			if (state === "active") void this.refresh()
		})
		this.cleanups = [
			() => appStateSubscription.remove(),
			watchConnectivity(this.apiUrl, (isOnline) => {
				const isReconnected = isOnline && !this.isOnline.getValue()
				this.isOnline.setValue(isOnline)
				if (isReconnected) void this.refresh()
			}),
			this.isOnline.subscribe((isOnline) => {
				// Sync retries until it succeeds, which ends an outage that NetInfo did not notice.
				if (!isOnline) this.sync.scheduleSync()
			}),
			this.socket.isOpen.subscribe((isOpen) => {
				if (isOpen) void this.refresh()
			}),
			this.socket.frames.subscribe((frame) => this.handleFrame(frame)),
		]
		void this.refresh()
	}

	/** Reconnects, sends queued writes and syncs. Resolves when the sync has ended. */
	readonly refresh = (): Promise<void> => {
		void this.socket.connect()
		void this.queue.flush()
		return this.sync.syncNow()
	}

	stop(): void {
		for (const cleanup of this.cleanups.splice(0)) cleanup()
		this.queue.stop()
		this.sync.stop()
		this.socket.stop()
	}

	private async fetchSocketUrl(): Promise<string> {
		const { token } = await unwrap(this.api.POST("/socket-token"))
		return `${this.apiUrl.replace(/^http/, "ws")}/ws?token=${token}`
	}

	private handleFrame(frame: ServerFrame): void {
		switch (frame.type) {
			case "message.new":
				this.sync.storeNewMessage(frame.message).catch(() => this.sync.scheduleSync())
				break
			case "notification.new":
				// No sync.changed follows this frame. Notifications of messages are not synced.
				if (frame.notification.kind !== "message") this.sync.scheduleSync()
				break
			case "membership.changed":
			case "sync.changed":
				this.sync.scheduleSync()
		}
	}
}
