import { tokenize } from "linkifyjs"
import { useMemo } from "react"
import { Text } from "react-native"
import { openLink } from "@/services/device/links"
import { AppText, type AppTextProps } from "./AppText"

// Another user wrote the text, so it must not be able to open local files or other apps' schemes.
const ALLOWED_URL_PATTERN = /^(https?|mailto):/i

interface LinkedTextProps extends Omit<AppTextProps, "children"> {
	text: string
}

export function LinkedText({ text, ...textProps }: LinkedTextProps) {
	const tokens = useMemo(() => tokenize(text), [text])
	const linkColor = textProps.color === "on-primary" ? "on-primary" : "primary"

	return (
		<AppText {...textProps}>
			{tokens.map((token, index) => {
				const url = token.toHref("https")
				if (!token.isLink || !ALLOWED_URL_PATTERN.test(url)) return token.toString()
				return (
					<Text
						key={index}
						role="link"
						onPress={() => openLink(url)}
						className={`underline text-${linkColor}`}
					>
						{token.toString()}
					</Text>
				)
			})}
		</AppText>
	)
}
