import { useTranslation } from "react-i18next"
import { ReceivedInviteCards } from "@/components/children/invites/ReceivedInviteCards"
import { FirstLoadFallback } from "@/components/sync/FirstLoadFallback"
import { SyncBanner } from "@/components/sync/SyncBanner"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { FormScreen } from "@/components/ui/FormScreen"
import { ScreenHeader } from "@/components/ui/ScreenHeader"
import { formatPhoneNumber } from "@/helpers/phone"
import { useReceivedInvites } from "@/hooks/useInvites"
import { useProfile } from "@/hooks/useProfile"
import type { RootScreenProps } from "@/types/navigation"

export function ReceivedInvitesScreen({ navigation, route }: RootScreenProps<"ReceivedInvites">) {
	const { t } = useTranslation()
	const { phone } = useProfile()
	const invites = useReceivedInvites()

	return (
		<FormScreen
			header={<ScreenHeader title={t("children.received.title")} />}
			banner={<SyncBanner />}
		>
			{invites?.length ? (
				<ReceivedInviteCards invites={invites} initialCode={route.params?.code} />
			) : (
				<FirstLoadFallback isReading={!invites}>
					<EmptyState
						illustration="invitation"
						title={t("children.received.emptyTitle")}
						message={
							phone
								? t("children.received.emptyMessage", { phone: formatPhoneNumber(phone) })
								: t("children.received.emptyWithoutPhone")
						}
					>
						<Button
							variant="text"
							label={t("children.received.changePhone")}
							onPress={() => navigation.navigate("Profile")}
						/>
					</EmptyState>
				</FirstLoadFallback>
			)}
		</FormScreen>
	)
}
