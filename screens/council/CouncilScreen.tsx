import { useState } from "react"
import { useTranslation } from "react-i18next"
import { CouncilFallback } from "@/components/council/CouncilFallback"
import { CouncilHeader } from "@/components/council/CouncilHeader"
import { MatterList } from "@/components/council/MatterList"
import { NoClassState } from "@/components/posts/NoClassState"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Button } from "@/components/ui/Button"
import { Screen } from "@/components/ui/Screen"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { formatStatusTabLabel, MATTER_STATUSES } from "@/helpers/council"
import { useCouncils } from "@/hooks/useCouncils"
import { useEntities, useEntity } from "@/hooks/useEntities"
import type { MatterStatus } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function CouncilScreen({ navigation, route }: RootScreenProps<"Council">) {
	const { t } = useTranslation()
	const councils = useCouncils()
	const allMatters = useEntities("councilMatter")
	const role = useEntity("councilRole", route.params?.roleId)
	const [status, setStatus] = useState<MatterStatus>("proposed")
	if (!councils || !allMatters || role === undefined) return <CouncilFallback isReading />

	const selectedSchoolId = route.params?.schoolId ?? role?.schoolId
	const council = councils.find(({ schoolId }) => schoolId === selectedSchoolId) ?? councils[0]
	if (!council) {
		return (
			<CouncilFallback isReading={false}>
				<NoClassState />
			</CouncilFallback>
		)
	}

	const { schoolId } = council
	const matters = allMatters.filter((matter) => matter.schoolId === schoolId)
	const tabs = MATTER_STATUSES.map((value) => ({
		value,
		label: formatStatusTabLabel(matters, value),
	}))

	function handlePropose() {
		setStatus("proposed")
		navigation.navigate("CouncilMatterEditor", { schoolId })
	}

	return (
		<Screen
			header={
				<CouncilHeader
					council={council}
					councils={councils}
					onSchoolChange={(id) => navigation.setParams({ schoolId: id })}
				>
					<SegmentedControl options={tabs} value={status} onChange={setStatus} />
				</CouncilHeader>
			}
			banner={<SyncBanner />}
			footer={<Button icon="add" label={t("council.propose")} onPress={handlePropose} />}
		>
			<MatterList
				key={`${schoolId}:${status}`}
				council={council}
				matters={matters}
				status={status}
			/>
		</Screen>
	)
}
