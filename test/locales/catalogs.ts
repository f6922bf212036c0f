import { existsSync, readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { flattenObject } from "es-toolkit"

/** Texts by their dotted keys. */
export type Catalog = Record<string, string>

export const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/

function readJson(file: string) {
	return JSON.parse(readFileSync(file, "utf8"))
}

export function readAppCatalog(code: string): Catalog {
	return flattenObject(readJson(`locales/${code}.json`))
}

export function readNativeCatalog(code: string): Catalog {
	return flattenObject(readJson(`locales/native/${code}.json`))
}

export function readServerCatalog(code: string): Catalog {
	const directory = `server/ransel/locales/${code}`
	const files = existsSync(directory) ? readdirSync(directory) : []
	const areas = files.map((file) => [path.parse(file).name, readJson(path.join(directory, file))])
	return flattenObject(Object.fromEntries(areas))
}

export function removePluralSuffix(key: string) {
	return key.replace(PLURAL_SUFFIX_PATTERN, "")
}
