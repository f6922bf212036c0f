import { useState } from "react"
import { useTranslation } from "react-i18next"
import { CouncilFallback } from "@/components/council/CouncilFallback"
import { MatterForm } from "@/components/council/MatterForm"
import { MissingMatterState } from "@/components/council/MissingMatterState"
import { useCouncil } from "@/hooks/useCouncils"
import { useEntity } from "@/hooks/useEntities"
import type { MatterDraft } from "@/hooks/useMatterForm"
import { useDraft } from "@/hooks/useStoredValue"
import { showToast } from "@/lib/toast"
import type { RootScreenProps } from "@/types/navigation"

export function CouncilMatterEditorScreen({
	navigation,
	route,
}: RootScreenProps<"CouncilMatterEditor">) {
	const { t } = useTranslation()
	const { schoolId, matterId } = route.params
	const council = useCouncil(schoolId)
	const matter = useEntity("councilMatter", matterId)
	const [draft, setDraft] = useDraft<MatterDraft>(`matter:${matterId ?? schoolId}`)
	const [discardCount, setDiscardCount] = useState(0)

	const isReading = council === undefined || matter === undefined || draft === undefined
	if (isReading || !council) return <CouncilFallback headerVariant="close" isReading={isReading} />
	if (matterId && !matter) {
		return (
			<CouncilFallback headerVariant="close" isReading={false}>
				<MissingMatterState />
			</CouncilFallback>
		)
	}

	function handleSaved() {
		setDraft(null)
		if (!matterId) showToast(t("council.editor.sent"), "success")
		if (navigation.isFocused()) navigation.goBack()
	}

	function handleDiscard() {
		setDraft(null)
		setDiscardCount(discardCount + 1)
	}

	return (
		<MatterForm
			key={discardCount}
			council={council}
			matter={matter}
			draft={draft}
			onDraftChange={setDraft}
			onSaved={handleSaved}
			onDiscard={handleDiscard}
		/>
	)
}
