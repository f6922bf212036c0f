import { useTranslation } from "react-i18next"
import { Tag } from "@/components/ui/Tag"
import { MATTER_STATUS_TONES } from "@/helpers/council"
import type { MatterStatus } from "@/types/api"

interface MatterStatusTagProps {
	status: MatterStatus
}

export function MatterStatusTag({ status }: MatterStatusTagProps) {
	const { t } = useTranslation()
	return (
		<Tag
			label={t(`council.status.${status}`)}
			tone={MATTER_STATUS_TONES[status]}
			className="self-start"
		/>
	)
}
