import { execFileSync } from "node:child_process"
import { availableParallelism } from "node:os"
import { defineConfig } from "@playwright/test"
import { API_PORT, API_URL, APP_PORT, APP_URL } from "./test/e2e/support/addresses"

const executablePath =
	process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim()

export const API_SERVER = {
	name: "API",
	command: "uv run --directory server python -m dev serve --e2e",
	env: { API_PORT: String(API_PORT) },
	url: `${API_URL}/health`,
	timeout: 180_000,
	reuseExistingServer: !process.env.CI,
	gracefulShutdown: { signal: "SIGTERM", timeout: 15_000 },
} as const

export const APP_SERVER = {
	name: "App",
	command: `npx sirv dev/dist --single --quiet --port ${APP_PORT}`,
	url: APP_URL,
}

export default defineConfig({
	testDir: "test/e2e",
	fullyParallel: true,
	forbidOnly: !!process.env.CI,
	workers: Math.min(availableParallelism(), 4),
	timeout: 90_000,
	// Longer than the app's longest retry delay.
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		baseURL: APP_URL,
		viewport: { width: 390, height: 844 },
		locale: "nb-NO",
		timezoneId: "Europe/Oslo",
		actionTimeout: 20_000,
		screenshot: "only-on-failure",
		launchOptions: { executablePath },
	},
	webServer: [API_SERVER, APP_SERVER],
})
