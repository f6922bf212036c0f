import { defineConfig } from "@playwright/test"
import config from "./playwright.config"

export default defineConfig({
	...config,
	testDir: "test/screenshots",
	testMatch: "*.ts",
	timeout: 240_000,
})
