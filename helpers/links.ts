import { find } from "linkifyjs"

/** Another user wrote the text, so it must not be able to open local files or other apps' schemes. */
export function isAllowedUrl(url: string): boolean {
	return /^(https?|mailto):/i.test(url)
}

export function findLinks(text: string): { href: string; value: string }[] {
	return find(text, { defaultProtocol: "https" }).filter(({ href }) => isAllowedUrl(href))
}
