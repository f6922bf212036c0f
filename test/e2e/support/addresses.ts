export const API_PORT = Number(process.env.E2E_PORT ?? 8100)
// The server also takes the next two ports, for its identity provider and its mail inbox.
export const APP_PORT = API_PORT + 3

export const API_URL = `http://localhost:${API_PORT}`
export const APP_URL = `http://localhost:${APP_PORT}`
