import { createNavigationContainerRef } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { RootStackParamList } from "@/types/navigation"

export const Stack = createNativeStackNavigator<RootStackParamList>()

/** Navigates from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>()
