import nb from "@/locales/nb.json"
import type { OnboardingParamList } from "@/navigation/onboardingRoutes"
import type { RootStackParamList, TabParamList } from "@/types/navigation"
import type { EntityFinder } from "./demoData"

/** A guardian, a board member and a class contact in the demo data. */
export const DEMO_LOGINS = ["Ingrid Solheim", "Ola Berg", "Marte Haugen"] as const

export interface ScreenCase<Params = object | undefined> {
	/** Text that appears once the screen's content has loaded. */
	expectedText: string | RegExp
	params?: Params
	/** Defaults to the first of `DEMO_LOGINS`. */
	login?: (typeof DEMO_LOGINS)[number]
}

/** Requires a case for each route of `ParamList`. */
type ScreenCases<ParamList> = { [Name in keyof ParamList]: ScreenCase<ParamList[Name]> }

export const ONBOARDING_CASES: ScreenCases<OnboardingParamList> = {
	SignIn: { expectedText: "Logg inn" },
	ProfileSetup: { expectedText: "Fornavn" },
}

export const TAB_CASES: ScreenCases<TabParamList> = {
	Announcements: { expectedText: /kommentar/ },
	ConversationList: { expectedText: "Vennegruppe 2" },
	EventList: { expectedText: "Dugnad i Blåbær" },
	Home: { expectedText: "Venter på deg" },
	More: { expectedText: "Logg ut" },
}

export function buildStackCases(
	findEntity: EntityFinder,
): ScreenCases<Omit<RootStackParamList, "Tabs" | keyof OnboardingParamList>> {
	const announcement = findEntity("announcement", ({ poll }) => poll !== null)
	const { photos } = findEntity(
		"announcement",
		(post) => post.engagement.photos.length > 1,
	).engagement
	const event = findEntity("event", ({ title }) => title === "Akedag for 3A")
	const childId = event.ownRsvps[0]!.childId
	const conversationId = findEntity("conversation", ({ kind }) => kind === "group").id
	const { id: classId, schoolId } = findEntity("class", ({ label }) => label === "3A")
	const classConversation = findEntity("conversation", (entity) => entity.classId === classId)
	const matter = findEntity(
		"councilMatter",
		(entity) => entity.status === "proposed" && entity.schoolId === schoolId,
	)
	const roleId = findEntity("councilRole", ({ role }) => role === "board").id

	return {
		About: { expectedText: "Ansvarlig for Ransel" },
		Account: { expectedText: "Denne telefonen" },
		AddChild: { expectedText: "Hvor går barnet ditt?" },
		AddMembers: { expectedText: "Anders Moen", params: { conversationId } },
		AnnouncementDetail: {
			expectedText: announcement.text,
			params: { announcementId: announcement.id },
		},
		AnnouncementEditor: { expectedText: "Hvem skal se det?" },
		BlockedUsers: { expectedText: "Du har ikke blokkert noen" },
		BoardHandover: { expectedText: "Anders Moen", login: "Ola Berg", params: { schoolId, roleId } },
		CalendarFeed: { expectedText: nb.calendarFeed.privacy },
		ChangeClass: { expectedText: "Hvilket trinn?", params: { childId, schoolId } },
		ChildDetail: { expectedText: "Bytt klasse", params: { childId } },
		ChildEditor: { expectedText: "Fødselsdato", params: { childId } },
		Children: { expectedText: "Emma Solheim" },
		ClassInvite: { expectedText: "Skann med kameraet", params: { classId } },
		ClassList: { expectedText: "Áilu Gaup" },
		Conversation: { expectedText: /\d\d\.\d\d/, params: { conversationId: classConversation.id } },
		ConversationSettings: { expectedText: "Demp samtalen", params: { conversationId } },
		Council: { expectedText: matter.title, params: { schoolId } },
		CouncilClasses: { expectedText: "Hvem som helst", params: { schoolId } },
		CouncilMatter: {
			expectedText: matter.title,
			login: "Ola Berg",
			params: { matterId: matter.id },
		},
		CouncilMatterEditor: { expectedText: "Tittel", params: { schoolId } },
		CouncilPeople: { expectedText: "Ola Berg", login: "Ola Berg", params: { schoolId } },
		CouncilRoleGrant: {
			expectedText: "Anders Moen",
			login: "Ola Berg",
			params: { schoolId, role: "member" },
		},
		DeleteAccount: { expectedText: "Dette slettes for alltid" },
		EventDetail: { expectedText: event.title, params: { eventId: event.id } },
		EventEditor: { expectedText: "Solbakken skole" },
		Feedback: { expectedText: "Hva kan bli bedre?" },
		FriendGroupEditor: {
			expectedText: "Foreslå grupper",
			login: "Marte Haugen",
			params: { classId },
		},
		FriendGroups: { expectedText: "Emma", params: { classId } },
		Gallery: { expectedText: "Bilde 1 av", params: { photos } },
		InviteGuardian: { expectedText: "Fra klasselisten", params: { childId } },
		JoinClass: { expectedText: "kode" },
		Legal: { expectedText: "Personvernerklæring", params: { document: "privacy" } },
		NewConversation: { expectedText: "Anders Moen" },
		Notifications: { expectedText: "Akedag" },
		NotificationSettings: { expectedText: "På telefonen" },
		PlacementRequests: { expectedText: "Yusuf Warsame" },
		PrivacySettings: { expectedText: "Slik ser klassen deg" },
		Profile: { expectedText: "Fornavn" },
		ReceivedInvites: { expectedText: nb.children.received.emptyTitle },
		RenameConversation: {
			expectedText: "Navn på gruppen",
			params: { conversationId, name: "Dugnad" },
		},
		Report: { expectedText: "Send rapport", params: { targetType: "event", targetId: event.id } },
		Search: { expectedText: "Ola Berg", params: { query: "Berg" } },
	}
}
