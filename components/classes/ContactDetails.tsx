import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/AppText"
import { DividedList } from "@/components/ui/DividedList"
import { formatPhoneNumber } from "@/helpers/phone"
import { useEntities } from "@/hooks/useEntities"
import type { GuardianEntity } from "@/types/api"
import { ContactRow } from "./ContactRow"
import { RestrictedClassNotice } from "./RestrictedClassNotice"

interface ContactDetailsProps {
	guardian: GuardianEntity
}

export function ContactDetails({ guardian }: ContactDetailsProps) {
	const { t } = useTranslation()
	const { firstName, phone, email, address, schoolIds } = guardian
	const isWithheld = useEntities("class")?.some(
		({ isRestricted, schoolId }) => isRestricted && schoolIds.includes(schoolId),
	)

	if (phone || email || address) {
		return (
			<View>
				<DividedList>
					{!!phone && (
						<ContactRow
							icon="call-outline"
							label={t("guardians.phone")}
							value={formatPhoneNumber(phone)}
						/>
					)}
					{!!email && <ContactRow icon="mail-outline" label={t("guardians.email")} value={email} />}
					{!!address && (
						<ContactRow icon="location-outline" label={t("guardians.address")} value={address} />
					)}
				</DividedList>
			</View>
		)
	}
	if (isWithheld) return <RestrictedClassNotice />

	return (
		<AppText variant="caption" color="muted" className="text-center">
			{t("guardians.notShared", { name: firstName })}
		</AppText>
	)
}
