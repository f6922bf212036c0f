import { readFileSync, writeFileSync } from "node:fs"

const OUTPUT_FILE = "assets/register.txt"

function readRegister(inputFile: string): unknown[] {
	const records: unknown = JSON.parse(readFileSync(inputFile, "utf8"))
	if (!Array.isArray(records)) {
		throw new Error(`REGISTER_FILE=${inputFile} does not contain a JSON array.`)
	}
	return records
}

const inputFile = process.env.REGISTER_FILE
const records = inputFile ? readRegister(inputFile) : []
writeFileSync(OUTPUT_FILE, JSON.stringify(records))
console.log(
	inputFile
		? `Bundled ${records.length} schools and kindergartens from ${inputFile}.`
		: "REGISTER_FILE is not set, so the bundled register snapshot is empty.",
)
