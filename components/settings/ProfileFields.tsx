import { useWatch, type Control } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { KeyboardController } from "react-native-keyboard-controller"
import { Card } from "@/components/ui/Card"
import { FormTextField } from "@/components/ui/FormTextField"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { normalizePhoneNumber } from "@/helpers/phone"
import type { ProfileFormValues } from "@/helpers/profileForm"
import { useProfile } from "@/hooks/useProfile"
import { EmailVerification } from "./EmailVerification"
import { VerificationStatus } from "./VerificationStatus"

const NEXT_FIELD_PROPS = {
	enterKeyHint: "next",
	submitBehavior: "submit",
	onSubmitEditing: () => KeyboardController.setFocusTo("next"),
} as const

interface ProfileFieldsProps {
	control: Control<ProfileFormValues>
}

export function ProfileFields({ control }: ProfileFieldsProps) {
	const { t } = useTranslation()
	const profile = useProfile()
	const [phone, email] = useWatch({ control, name: ["phone", "email"] })
	const isSavedPhone = profile.phone !== null && normalizePhoneNumber(phone) === profile.phone

	return (
		<>
			<Card className="gap-3">
				<FormTextField
					control={control}
					name="firstName"
					label={t("profile.firstName")}
					autoComplete="given-name"
					autoCapitalize="words"
					{...NEXT_FIELD_PROPS}
				/>
				<FormTextField
					control={control}
					name="lastName"
					label={t("profile.lastName")}
					autoComplete="family-name"
					autoCapitalize="words"
					{...NEXT_FIELD_PROPS}
				/>
			</Card>
			<SectionTitle title={t("profile.contactDetails")} />
			<Card className="gap-3">
				<View className="gap-1.5">
					<FormTextField
						control={control}
						name="phone"
						label={t("profile.phone")}
						inputMode="tel"
						autoComplete="tel"
						{...NEXT_FIELD_PROPS}
					/>
					{isSavedPhone && (
						<VerificationStatus
							isVerified={profile.isPhoneVerified}
							unverifiedHint={t("profile.unverifiedPhoneHint")}
						/>
					)}
				</View>
				<View className="gap-1.5">
					<FormTextField
						control={control}
						name="email"
						label={t("profile.email")}
						inputMode="email"
						autoComplete="email"
						autoCapitalize="none"
						autoCorrect={false}
						{...NEXT_FIELD_PROPS}
					/>
					{email === profile.email && <EmailVerification isVerified={profile.isEmailVerified} />}
				</View>
				<FormTextField
					control={control}
					name="address"
					label={t("profile.address")}
					hint={t("profile.addressHint")}
					autoComplete="off"
					autoCapitalize="words"
					enterKeyHint="done"
				/>
			</Card>
		</>
	)
}
