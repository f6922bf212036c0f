import { tokenize } from "linkifyjs"
import { memo, useMemo } from "react"
import { Text } from "react-native"
import { isAllowedUrl } from "@/helpers/links"
import { openLink } from "@/services/device/links"
import { AppText, type AppTextProps } from "./AppText"

interface LinkedTextProps extends Omit<AppTextProps, "children"> {
	text: string
}

export const LinkedText = memo(function LinkedText({ text, ...textProps }: LinkedTextProps) {
	const tokens = useMemo(() => tokenize(text), [text])
	const linkColor = textProps.color === "on-primary" ? "on-primary" : "primary"

	return (
		<AppText {...textProps}>
			{tokens.map((token, index) => {
				const url = token.toHref("https")
				if (!token.isLink || !isAllowedUrl(url)) return token.toString()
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
})
