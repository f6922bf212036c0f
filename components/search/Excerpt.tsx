import { AppText } from "@/components/ui/AppText"
import { buildExcerpt } from "@/helpers/searchIndex"

interface ExcerptProps {
	text: string
	query: string
}

/** Goes inside an `AppText`. */
export function Excerpt({ text, query }: ExcerptProps) {
	return buildExcerpt(text, query).map((span, index) =>
		span.isMatch ? (
			<AppText key={index} variant="captionStrong" color="primary">{`${span.text} `}</AppText>
		) : (
			`${span.text} `
		),
	)
}
