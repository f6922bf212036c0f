import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { Avatar } from "@/components/ui/Avatar"
import { Card } from "@/components/ui/Card"
import { Divider } from "@/components/ui/Divider"
import { ListItem } from "@/components/ui/ListItem"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { createGuardianDescriber } from "@/helpers/guardianDescription"
import { getFullName } from "@/helpers/names"
import { formatPhoneNumber } from "@/helpers/phone"
import { useActiveClasses } from "@/hooks/useActiveClasses"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import { useProfile } from "@/hooks/useProfile"
import type { ShareLevel } from "@/types/api"
import { IconText } from "./IconText"

interface SharePreviewProps {
	shareLevel: ShareLevel
}

/** Shows the user as other guardians would see them at `shareLevel`. */
export function SharePreview({ shareLevel }: SharePreviewProps) {
	const { t } = useTranslation()
	const profile = useProfile()
	const children = useOwnChildren() ?? []
	const classes = useActiveClasses() ?? []

	const { id, phone, email, address } = profile
	const name = getFullName(profile)
	const visibleChildren = children.filter((child) => !child.hidden)
	// A class sees only its own children, so the preview is limited to one class.
	const previewClass = classes.find((schoolClass) =>
		visibleChildren.some((child) => child.classIds.includes(schoolClass.id)),
	)
	const { summary } = createGuardianDescriber([], visibleChildren, classes)(id, previewClass?.id)
	const isFamilyHidden = children.length > 0 && visibleChildren.length === 0

	return (
		<>
			<SectionTitle title={t("privacy.previewTitle")} />
			{isFamilyHidden ? (
				<Card>
					<IconText icon="eye-off-outline" text={t("privacy.familyHidden")} />
				</Card>
			) : (
				<Card className="pt-1">
					<ListItem title={name} subtitle={summary} leading={<Avatar id={id} name={name} />} />
					<View className="gap-2.5">
						{shareLevel === "hidden" ? (
							<IconText icon="eye-off-outline" text={t("privacy.noContactDetails")} />
						) : (
							<>
								{!!phone && <IconText icon="call-outline" text={formatPhoneNumber(phone)} />}
								{!!email && <IconText icon="mail-outline" text={email} />}
								{!!address && <IconText icon="location-outline" text={address} />}
							</>
						)}
						<Divider />
						<AppText variant="caption" color="muted">
							{shareLevel === "school"
								? t("privacy.listedAtSchool")
								: t("privacy.unlistedAtSchool")}
						</AppText>
					</View>
				</Card>
			)}
		</>
	)
}
