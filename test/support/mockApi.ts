import { http, HttpResponse } from "msw"
import { setupServer } from "msw/node"
import type { EntityReference, paths, SyncPage } from "@/types/api"
import type { Entity } from "@/types/entities"
import { FakeWebSocket, sendServerFrame } from "./fakeWebSocket"

export const API_URL = "http://localhost:8000"

type Method = "get" | "post" | "put" | "patch" | "delete"
type PathWith<M extends Method> = {
	[Path in keyof paths]: paths[Path] extends Record<M, object> ? Path : never
}[keyof paths]
type JsonOf<Part> = Part extends { content: { "application/json": infer Json } } ? Json : void
type BodyOf<Operation> = Operation extends { requestBody?: infer Body }
	? JsonOf<NonNullable<Body>>
	: never
type ResultOf<Operation> = Operation extends { responses: infer Responses }
	? JsonOf<Responses[Exclude<keyof Responses, "default">]> | Response
	: never

interface MockRequest<Body> {
	body: Body
	params: Record<string, string>
	query: Record<string, string>
	token: string | undefined
}

const server = setupServer()
let isReachable = true
let syncLog: Partial<SyncPage>[] = []

/** Answers a route for the rest of the test. Returns the list of the requests that it receives. */
export function mockRoute<M extends Method, Path extends PathWith<M>>(
	method: M,
	path: Path,
	respond: (
		request: MockRequest<BodyOf<paths[Path][M]>>,
	) => ResultOf<paths[Path][M]> | Promise<ResultOf<paths[Path][M]>>,
) {
	const requests: MockRequest<BodyOf<paths[Path][M]>>[] = []
	server.use(
		http[method](API_URL + path.replace(/{(\w+)}/g, ":$1"), async ({ request, params }) => {
			if (!isReachable) return HttpResponse.error()
			const isJson = request.headers.get("Content-Type") === "application/json"
			const mockRequest = {
				body: isJson ? JSON.parse(await request.text()) : undefined,
				params: { ...params } as Record<string, string>,
				query: Object.fromEntries(new URL(request.url).searchParams),
				token: request.headers.get("Authorization")?.replace("Bearer ", ""),
			}
			requests.push(mockRequest)
			const result: unknown = await respond(mockRequest)
			if (result instanceof Response) return result
			return result ? HttpResponse.json(result) : new HttpResponse(null, { status: 204 })
		}),
	)
	return requests
}

export function buildErrorResponse(status: number, code: string, fields = {}): Response {
	return HttpResponse.json({ code, message: code, fields }, { status })
}

export function buildSyncPage(overrides: Partial<SyncPage> = {}): SyncPage {
	return {
		cursor: "1",
		isReset: false,
		hasMore: false,
		entities: [],
		removedEntities: [],
		...overrides,
	}
}

/** Adds changes to what the default `/sync` handler serves, and sends `sync.changed`. */
export function publishChanges(entities: Entity[], removedEntities: EntityReference[] = []) {
	syncLog.push({ entities, removedEntities })
	sendServerFrame({ type: "sync.changed" })
}

/** Makes `entities` all that the default `/sync` handler serves to a new session. */
export function setSnapshot(entities: Entity[]) {
	syncLog = [{ entities }]
}

/** The app notices at its next request, which `session.refresh()` makes at once. */
export function setApiReachable(value: boolean) {
	isReachable = value
	if (!value) for (const socket of FakeWebSocket.openSockets) socket.close()
}

beforeAll(() => {
	server.listen({ onUnhandledRequest: "error" })
	Object.defineProperty(globalThis, "WebSocket", { value: FakeWebSocket, configurable: true })
})

beforeEach(() => {
	server.resetHandlers()
	isReachable = true
	setSnapshot([])
	mockRoute("post", "/socket-token", () => ({ token: "socket-token" }))
	mockRoute("delete", "/auth/session", () => {})
	mockRoute("get", "/sync", ({ query }) => {
		const index = Number(query.since)
		return buildSyncPage({
			...syncLog[index],
			cursor: String(Math.min(index + 1, syncLog.length)),
			isReset: index === 0,
			hasMore: index + 1 < syncLog.length,
		})
	})
})

afterAll(() => server.close())
