import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { NotificationBell } from "@/components/notifications/NotificationBell"
import { AvatarStack } from "@/components/ui/AvatarStack"
import { IconButton } from "@/components/ui/IconButton"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { formatNames } from "@/helpers/names"
import { formatClassAndSchool } from "@/helpers/placements"
import type { OwnChild } from "@/hooks/useOwnChildren"
import { useProfile } from "@/hooks/useProfile"
import type { ClassEntity } from "@/types/api"
import { ChildFilterSheet } from "./ChildFilterSheet"

interface HomeHeaderProps {
	ownChildren: OwnChild[]
	selectedChild: OwnChild | undefined
	/** The classes of the selected child, or of all children. */
	classes: ClassEntity[]
	onSelectChild: (childId: string | null) => void
}

/** "3A · Solbakken skole" for one class, and "3A · Blåbær" for several. */
function formatClasses(classes: ClassEntity[]): string {
	return classes
		.map((schoolClass) =>
			classes.length === 1 ? formatClassAndSchool(schoolClass) : schoolClass.label,
		)
		.join(" · ")
}

export function HomeHeader({
	ownChildren,
	selectedChild,
	classes,
	onSelectChild,
}: HomeHeaderProps) {
	const { t } = useTranslation()
	const navigation = useNavigation()
	const profile = useProfile()
	const [isFilterOpen, setIsFilterOpen] = useState(false)
	const children = selectedChild ? [selectedChild] : ownChildren

	if (children.length === 0) {
		const title = t("home.greeting", { name: profile.firstName })
		return <ScreenHeader variant="large" title={title} actions={<NotificationBell />} />
	}

	return (
		<>
			<ScreenHeader
				variant="plain"
				title={formatNames(children.map((child) => child.firstName))}
				subtitle={formatClasses(classes)}
				leading={
					<AvatarStack
						people={children.map(({ firstName, tone }) => ({ name: firstName, tone }))}
						size={36}
					/>
				}
				onTitlePress={ownChildren.length > 1 ? () => setIsFilterOpen(true) : undefined}
				actions={
					<>
						<IconButton
							icon="search"
							label={t("common.search")}
							onPress={() => navigation.navigate("Search")}
						/>
						<NotificationBell />
					</>
				}
			/>
			<ChildFilterSheet
				visible={isFilterOpen}
				ownChildren={ownChildren}
				selectedChildId={selectedChild?.id ?? null}
				onSelect={onSelectChild}
				onClose={() => setIsFilterOpen(false)}
			/>
		</>
	)
}
