export const LEGAL_DOCUMENTS = ["privacy", "terms"] as const

export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number]

/** The translation keys under `legal` of each document's sections, in reading order. */
export const LEGAL_SECTIONS = {
	privacy: [
		"privacy.data",
		"privacy.purpose",
		"privacy.visibility",
		"privacy.hiddenChildren",
		"privacy.device",
		"privacy.retention",
		"privacy.rights",
	],
	terms: [
		"terms.eligibility",
		"terms.content",
		"terms.conduct",
		"terms.moderation",
		"terms.availability",
		"terms.termination",
	],
} as const
