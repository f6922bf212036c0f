import { execSync } from "node:child_process"
import { readFileSync } from "node:fs"

const GENERATED_FILES = ["server/openapi.json", "types/api.ts"]

const previousContents = GENERATED_FILES.map((file) => readFileSync(file, "utf8"))
execSync("npm run --silent generate:api", { stdio: "inherit" })
const staleFiles = GENERATED_FILES.filter(
	(file, index) => readFileSync(file, "utf8") !== previousContents[index],
)

if (staleFiles.length > 0) {
	console.error(`Regenerating changed ${staleFiles.join(" and ")}. Commit the new contents.`)
	process.exitCode = 1
}
