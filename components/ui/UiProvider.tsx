import "@/global.css"
import "@/lib/i18n"
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular"
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold"
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold"
import Ionicons from "@expo/vector-icons/Ionicons"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { useEffect, type ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { ConfirmProvider } from "@/contexts/ConfirmContext"
import { LanguageProvider } from "@/contexts/LanguageContext"
import { ThemeProvider } from "@/contexts/ThemeContext"
import { ThemeRoot } from "./ThemeRoot"
import { ToastHost } from "./ToastHost"

const FONTS = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font }

void SplashScreen.preventAutoHideAsync()

interface UiProviderProps {
	children: ReactNode
}

export function UiProvider({ children }: UiProviderProps) {
	const [areFontsLoaded, fontError] = useFonts(FONTS)
	const isReady = areFontsLoaded || fontError !== null

	useEffect(() => {
		if (isReady) SplashScreen.hide()
	}, [isReady])

	if (!isReady) return null

	return (
		<GestureHandlerRootView>
			<SafeAreaProvider initialMetrics={initialWindowMetrics}>
				<KeyboardProvider>
					<ThemeProvider>
						<LanguageProvider>
							<ThemeRoot>
								<ConfirmProvider>{children}</ConfirmProvider>
								<ToastHost />
							</ThemeRoot>
						</LanguageProvider>
					</ThemeProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	)
}
