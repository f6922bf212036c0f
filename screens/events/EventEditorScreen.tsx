import { useState } from "react"
import { useTranslation } from "react-i18next"
import { EventForm } from "@/components/events/EventForm"
import { MissingEventState } from "@/components/events/MissingEventState"
import { NoClassState } from "@/components/posts/NoClassState"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { toAudienceSelection } from "@/helpers/audience"
import {
	buildDuplicateValues,
	buildNewEventValues,
	toEventFormValues,
	type EventDraft,
} from "@/helpers/eventForm"
import { useDefaultAudience } from "@/hooks/useDefaultAudience"
import { useEntity } from "@/hooks/useEntities"
import { useDraft } from "@/hooks/useStoredValue"
import { showToast } from "@/lib/toast"
import type { EventEntity } from "@/types/api"
import type { RootScreenProps } from "@/types/navigation"

export function EventEditorScreen({ navigation, route }: RootScreenProps<"EventEditor">) {
	const { t } = useTranslation()
	const { eventId, sourceEventId, friendGroupId } = route.params ?? {}
	const event = useEntity("event", eventId)
	const sourceEvent = useEntity("event", sourceEventId)
	const defaultAudience = useDefaultAudience(friendGroupId)
	const [draft, setDraft] = useDraft<EventDraft>(
		sourceEventId ? `eventCopy:${sourceEventId}` : `event:${eventId ?? friendGroupId ?? "new"}`,
	)
	const [formKey, setFormKey] = useState(0)

	const isReading =
		event === undefined ||
		sourceEvent === undefined ||
		draft === undefined ||
		defaultAudience === undefined
	const newValues =
		defaultAudience &&
		(sourceEvent
			? buildDuplicateValues(sourceEvent, defaultAudience)
			: buildNewEventValues(defaultAudience))
	const initialValues = eventId
		? event?.audience && toEventFormValues(event, toAudienceSelection(event.audience))
		: newValues
	const header = (
		<ScreenHeader
			variant="close"
			title={eventId ? t("events.editor.editTitle") : t("events.editor.newTitle")}
		/>
	)

	function handleDiscardDraft() {
		setDraft(null)
		setFormKey(formKey + 1)
	}

	function handleSaved(savedEvent: EventEntity) {
		setDraft(null)
		showToast(eventId ? t("events.editor.saved") : t("events.editor.created"), "success")
		// The user can close the editor while the request is running.
		if (!navigation.isFocused()) return
		navigation.goBack()
		if (!eventId) navigation.navigate("EventDetail", { eventId: savedEvent.id })
	}

	if (isReading || !initialValues) {
		return (
			<FormScreen header={header}>
				<FirstLoadFallback isReading={isReading} skeleton="cards">
					{eventId ? <MissingEventState /> : <NoClassState />}
				</FirstLoadFallback>
			</FormScreen>
		)
	}

	return (
		<EventForm
			key={formKey}
			header={header}
			event={event}
			initialValues={initialValues}
			draft={draft}
			onDraftChange={setDraft}
			onDiscardDraft={handleDiscardDraft}
			onSaved={handleSaved}
		/>
	)
}
