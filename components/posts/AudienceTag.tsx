import { Tag } from "@/components/ui/Tag"
import { formatAudience } from "@/helpers/audience"
import { useClassTone } from "@/hooks/useOwnChildren"
import type { Audience } from "@/types/api"

interface AudienceTagProps {
	audience: Audience
}

export function AudienceTag({ audience }: AudienceTagProps) {
	const tone = useClassTone(audience.classIds)
	return <Tag label={formatAudience(audience)} tone={tone} />
}
