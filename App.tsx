import { useEffect } from "react"
import { UiProvider } from "@/components/ui/UiProvider"
import { ServicesContext } from "@/contexts/ServicesContext"
import { RootNavigator } from "@/navigation/RootNavigator"
import { getSessionManager } from "@/services/session/sessionManager"
import type { AppServices } from "@/types/services"

interface AppProps {
	services: AppServices
}

export function App({ services }: AppProps) {
	useEffect(() => {
		void getSessionManager(services).restoreSession()
	}, [services])

	return (
		<ServicesContext value={services}>
			<UiProvider>
				<RootNavigator />
			</UiProvider>
		</ServicesContext>
	)
}
