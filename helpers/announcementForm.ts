import type { TFunction } from "i18next"
import { z } from "zod"
import type { AnnouncementEntity, AnnouncementUpdate, PhotoReference } from "@/types/api"
import {
	buildAudienceSchema,
	toAudienceInput,
	toAudienceSelection,
	type AudienceSelection,
} from "./audience"
import {
	buildCollectionSchema,
	toCollectionFormValues,
	toCollectionInput,
	type CollectionFormValues,
} from "./collections"
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from "./limits"
import { buildTextSchema } from "./validation"

export const MIN_POLL_OPTIONS = 2
const EMPTY_COLLECTION: CollectionFormValues = { amount: "", vippsNumber: "" }

export interface AnnouncementFormValues {
	text: string
	audience: AudienceSelection
	photos: PhotoReference[]
	/** Empty if there is no poll. */
	pollOptions: { text: string }[]
	isMultipleChoice: boolean
	hasCollection: boolean
	/** Kept while `hasCollection` is false, so that removing the collection loses no typed text. */
	collection: CollectionFormValues
}

export function buildNewAnnouncementValues(audience: AudienceSelection): AnnouncementFormValues {
	return {
		text: "",
		audience,
		photos: [],
		pollOptions: [],
		isMultipleChoice: false,
		hasCollection: false,
		collection: EMPTY_COLLECTION,
	}
}

export function toAnnouncementFormValues({
	text,
	audience,
	engagement,
	poll,
	collection,
}: AnnouncementEntity): AnnouncementFormValues {
	return {
		text,
		audience: toAudienceSelection(audience),
		photos: engagement.photos,
		pollOptions: poll?.options.map((option) => ({ text: option.text })) ?? [],
		isMultipleChoice: poll?.multi ?? false,
		hasCollection: !!collection,
		collection: collection ? toCollectionFormValues(collection) : EMPTY_COLLECTION,
	}
}

function listOptionTexts({ pollOptions }: AnnouncementFormValues): string[] {
	return pollOptions.map(({ text }) => text).filter(Boolean)
}

/** Takes validated values. Blank poll options are left out. */
export function toAnnouncementUpdate(values: AnnouncementFormValues): AnnouncementUpdate {
	const options = listOptionTexts(values)
	return {
		text: values.text,
		audience: toAudienceInput(values.audience),
		photoIds: values.photos.map(({ id }) => id),
		poll: options.length > 0 ? { options, multi: values.isMultipleChoice } : null,
		collection: values.hasCollection ? toCollectionInput(values.collection) : null,
	}
}

export function buildAnnouncementSchema(
	t: TFunction,
): z.ZodType<AnnouncementFormValues, AnnouncementFormValues> {
	return z
		.object({
			text: buildTextSchema(t, MAX_LONG_TEXT_LENGTH),
			audience: buildAudienceSchema(t),
			photos: z.array(z.custom<PhotoReference>()),
			pollOptions: z.array(z.object({ text: buildTextSchema(t, MAX_NAME_LENGTH) })),
			isMultipleChoice: z.boolean(),
			hasCollection: z.boolean(),
			collection: z.custom<CollectionFormValues>(),
		})
		.superRefine((values, context) => {
			const addError = (path: PropertyKey[], message: string) =>
				context.addIssue({ code: "custom", path, message })
			const optionKeys = values.pollOptions.map(({ text }) => text.toLowerCase())

			if (values.hasCollection) {
				if (!values.text) addError(["text"], t("errors.collection_purpose_missing"))
				const issues = buildCollectionSchema(t).safeParse(values.collection).error?.issues ?? []
				for (const { path, message } of issues) addError(["collection", ...path], message)
			}
			if (optionKeys.length === 0) {
				if (!values.text && values.photos.length === 0)
					addError(["text"], t("errors.empty_announcement"))
				return
			}
			if (!values.text) addError(["text"], t("errors.poll_question_missing"))
			if (listOptionTexts(values).length < MIN_POLL_OPTIONS) {
				addError(["pollOptions", optionKeys.indexOf(""), "text"], t("polls.tooFewOptions"))
			}
			for (const [index, key] of optionKeys.entries()) {
				if (key && optionKeys.indexOf(key) < index) {
					addError(["pollOptions", index, "text"], t("polls.optionRepeated"))
				}
			}
		})
}
