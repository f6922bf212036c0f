import { spawn } from "node:child_process"
import { once } from "node:events"
import { waitFor } from "@testing-library/react-native"
import { WebSocket as NodeWebSocket } from "ws"
import { SocketClient } from "./socketClient"

const TIMING = { ackTimeoutMs: 20_000, pingIntervalMs: 20_000, responseTimeoutMs: 20_000 }
const MESSAGE = { conversationId: "conversation", clientId: "client", text: "Hei" }

const echoServer = spawn("uv", ["run", "--project", "server", "test/support/echo_server.py"], {
	stdio: ["pipe", "pipe", "ignore"],
})
const portOutput = once(echoServer.stdout, "data")
let client: SocketClient

/** Unlike a phone's WebSocket, that of `ws` throws an error event that has no listener. */
class QuietWebSocket extends NodeWebSocket {
	constructor(url: string) {
		super(url)
		this.on("error", () => {})
	}
}

beforeAll(async () => {
	Object.defineProperty(globalThis, "WebSocket", { value: QuietWebSocket })
	await portOutput
})
afterEach(() => client.stop())
afterAll(() => void echoServer.stdin.end())

/** The first connections get the echo server's `faults`, one each. */
function createClient(faults: string[] = [], timing: Partial<typeof TIMING> = {}) {
	const fetchUrl = jest.fn(async () => {
		const [port] = await portOutput
		return `ws://127.0.0.1:${Number(port)}/ws?token=${faults.shift() ?? "valid"}`
	})
	client = new SocketClient(fetchUrl, { ...TIMING, ...timing })
	return fetchUrl
}

async function openConnection() {
	await client.connect()
	await waitFor(() => expect(client.isOpen.getValue()).toBe(true), { timeout: 10_000 })
}

const waitForFrame = () => new Promise((resolve) => client.frames.subscribe(resolve))

test("resolves a sent message with its ack", async () => {
	createClient()
	await openConnection()

	expect(await client.sendMessage(MESSAGE)).toMatchObject(MESSAGE)
})

test("rejects a sent message with its error frame", async () => {
	createClient()
	await openConnection()

	await expect(client.sendMessage({ ...MESSAGE, text: "" })).rejects.toMatchObject({
		status: 422,
		code: "invalid_input",
	})
})

test("resolves to null without a connection", async () => {
	createClient()

	expect(await client.sendMessage(MESSAGE)).toBeNull()
})

test("resolves to null when no ack arrives in time", async () => {
	createClient(["unresponsive"], { ackTimeoutMs: 50 })
	await openConnection()

	expect(await client.sendMessage(MESSAGE)).toBeNull()
})

test.each(["closing", "unresponsive"])("replaces a connection that is %s", async (fault) => {
	const fetchUrl = createClient([fault], { responseTimeoutMs: 1000 })

	await client.connect()

	expect(await waitForFrame()).toEqual({ type: "pong" })
	expect(fetchUrl.mock.calls.length).toBeGreaterThan(1)
})

test("tries again when fetching the token fails", async () => {
	createClient().mockRejectedValueOnce(new Error("Network request failed"))

	await client.connect()

	expect(await waitForFrame()).toEqual({ type: "pong" })
})
