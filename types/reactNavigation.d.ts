import type { RootStackParamList } from "./navigation"

declare global {
	namespace ReactNavigation {
		interface RootParamList extends RootStackParamList {}
	}
}
