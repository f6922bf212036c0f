import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "@/components/ui/AppText"
import { Card } from "@/components/ui/Card"
import { Illustration, type IllustrationName } from "@/components/ui/Illustration"
import { SectionTitle } from "@/components/ui/SectionTitle"

interface HomeSectionProps {
	title: string
	isEmpty: boolean
	emptyIllustration: IllustrationName
	emptyMessage: string
	onSeeAll: () => void
	children: ReactNode
}

export function HomeSection({
	title,
	isEmpty,
	emptyIllustration,
	emptyMessage,
	onSeeAll,
	children,
}: HomeSectionProps) {
	const { t } = useTranslation()

	return (
		<>
			<SectionTitle title={title} action={{ label: t("common.seeAll"), onPress: onSeeAll }} />
			{isEmpty ? (
				<Card className="flex-row items-center gap-3">
					<Illustration name={emptyIllustration} size={64} />
					<AppText color="muted" className="flex-1">
						{emptyMessage}
					</AppText>
				</Card>
			) : (
				children
			)}
		</>
	)
}
