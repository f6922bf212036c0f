import { defineConfig } from "@playwright/test"
import config, { API_SERVER, APP_SERVER } from "./playwright.config"

const seed = Number(process.env.BENCH_SEED ?? 1)

export default defineConfig({
	...config,
	testDir: "test/benchmarks",
	testMatch: "*.bench.ts",
	workers: 1,
	timeout: 900_000,
	use: { ...config.use, actionTimeout: 120_000 },
	webServer: [
		{
			...API_SERVER,
			// The large data set has both guardians: one with the usual content, one with ten times that.
			command: `uv run --directory server python -m benchmarks --serve --size large --seed ${seed}`,
			timeout: 900_000,
		},
		APP_SERVER,
	],
})
