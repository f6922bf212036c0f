import type { ClientFrame, ServerFrame } from "@/types/api"

/** Opens at once and answers pings. It closes on `message.send`, so that messages go over HTTP. */
export class FakeWebSocket {
	static readonly openSockets = new Set<FakeWebSocket>()

	onopen: (() => void) | null = null
	onmessage: ((event: { data: string }) => void) | null = null
	onclose: (() => void) | null = null

	constructor() {
		FakeWebSocket.openSockets.add(this)
		void Promise.resolve().then(() => this.onopen?.())
	}

	send(data: string) {
		const frame: ClientFrame = JSON.parse(data)
		void Promise.resolve().then(() =>
			frame.type === "ping" ? this.receiveFrame({ type: "pong" }) : this.close(),
		)
	}

	close() {
		FakeWebSocket.openSockets.delete(this)
		this.onclose?.()
	}

	receiveFrame(frame: ServerFrame) {
		this.onmessage?.({ data: JSON.stringify(frame) })
	}
}

export function sendServerFrame(frame: ServerFrame) {
	for (const socket of FakeWebSocket.openSockets) socket.receiveFrame(frame)
}
