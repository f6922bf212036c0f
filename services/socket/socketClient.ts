import { Backoff } from "@/helpers/backoff"
import { Emitter, Store } from "@/helpers/observable"
import { ApiError } from "@/services/api/errors"
import type { ClientFrame, MessageEntity, MessageSendFrame, ServerFrame } from "@/types/api"

const DEFAULT_TIMING = { ackTimeoutMs: 5000, pingIntervalMs: 25_000, responseTimeoutMs: 10_000 }

/** A WebSocket that reconnects with backoff and replaces a connection that stops answering. */
export class SocketClient {
	readonly frames = new Emitter<ServerFrame>()
	readonly isOpen = new Store(false)

	private readonly backoff = new Backoff()
	private socket: WebSocket | null = null
	private heartbeatTimer: ReturnType<typeof setTimeout> | undefined
	private isFetchingUrl = false
	private isStopped = false

	constructor(
		private readonly fetchUrl: () => Promise<string>,
		private readonly timing = DEFAULT_TIMING,
	) {}

	/** Connects without waiting for the backoff, unless there is a connection already. */
	readonly connect = async (): Promise<void> => {
		if (this.socket || this.isFetchingUrl || this.isStopped) return
		this.backoff.cancelRetry()
		this.isFetchingUrl = true
		try {
			const url = await this.fetchUrl()
			if (!this.isStopped) this.openSocket(url)
		} catch {
			this.dropConnection()
		} finally {
			this.isFetchingUrl = false
		}
	}

	stop(): void {
		this.isStopped = true
		this.backoff.cancelRetry()
		this.dropConnection()
	}

	/** Resolves to null if there is no connection or no ack in time. Rejects on an error frame. */
	sendMessage(message: Omit<MessageSendFrame, "type">): Promise<MessageEntity | null> {
		if (!this.isOpen.getValue()) return Promise.resolve(null)

		// Without a new connection, each later message would wait for this timeout too.
		const ackTimer = setTimeout(this.dropConnection, this.timing.ackTimeoutMs)
		const cleanups = [() => clearTimeout(ackTimer)]

		return new Promise<MessageEntity | null>((resolve, reject) => {
			cleanups.push(
				this.isOpen.subscribe(() => resolve(null)),
				this.frames.subscribe((frame) => {
					if (!("clientId" in frame) || frame.clientId !== message.clientId) return
					if (frame.type === "message.ack") resolve(frame.message)
					// The HTTP client gets the same 401, and ends the session.
					else if (frame.status === 401) resolve(null)
					else reject(new ApiError(frame.status, frame.body))
				}),
			)
			this.sendFrame({ type: "message.send", ...message })
		}).finally(() => cleanups.forEach((cleanup) => cleanup()))
	}

	private openSocket(url: string): void {
		const socket = new WebSocket(url)
		this.socket = socket
		this.setHeartbeatTimer(this.dropConnection, this.timing.responseTimeoutMs)

		socket.onopen = () => {
			this.sendPing()
			this.isOpen.setValue(true)
		}
		socket.onmessage = (event) => {
			this.backoff.resetDelay()
			this.setHeartbeatTimer(this.sendPing, this.timing.pingIntervalMs)
			this.frames.emit(JSON.parse(event.data))
		}
		socket.onclose = this.dropConnection
	}

	private sendFrame(frame: ClientFrame): void {
		this.socket?.send(JSON.stringify(frame))
	}

	private readonly sendPing = (): void => {
		this.sendFrame({ type: "ping" })
		this.setHeartbeatTimer(this.dropConnection, this.timing.responseTimeoutMs)
	}

	private setHeartbeatTimer(callback: () => void, delayMs: number): void {
		clearTimeout(this.heartbeatTimer)
		this.heartbeatTimer = setTimeout(callback, delayMs)
	}

	/** Does not wait for the close event, which a dead connection delays for minutes. */
	private readonly dropConnection = (): void => {
		clearTimeout(this.heartbeatTimer)
		if (this.socket) {
			this.socket.onopen = null
			this.socket.onmessage = null
			this.socket.onclose = null
			this.socket.close()
			this.socket = null
		}
		this.isOpen.setValue(false)
		if (!this.isStopped) this.backoff.scheduleRetry(this.connect)
	}
}
