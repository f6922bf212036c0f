import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/Button"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import type { InviteEntity } from "@/types/api"
import { ReceivedInviteCards } from "../invites/ReceivedInviteCards"

interface InviteStepProps {
	invites: InviteEntity[]
	onContinue: () => void
}

/** Comes before the other steps, so that an invited guardian does not add the child a second time. */
export function InviteStep({ invites, onContinue }: InviteStepProps) {
	const { t } = useTranslation()

	return (
		<FormScreen
			header={<ScreenHeader variant="close" title={t("children.received.itemTitle")} />}
			footer={
				<Button variant="text" label={t("children.received.addAnother")} onPress={onContinue} />
			}
		>
			<ReceivedInviteCards invites={invites} />
		</FormScreen>
	)
}
