import { readFileSync } from "node:fs"
import * as limits from "./limits"

const serverSource = readFileSync("server/ransel/core/limits.py", "utf8")

test.each(Object.entries(limits))("%s equals the server's limit", (name, value) => {
	expect(serverSource.replace(/(\d)_/g, "$1")).toContain(`${name} = ${value}\n`)
})
