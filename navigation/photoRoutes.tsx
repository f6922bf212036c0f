import { GalleryScreen } from "@/screens/photos/GalleryScreen"
import type { PhotoReference } from "@/types/api"
import { Stack } from "./stack"

export type PhotoParamList = {
	Gallery: { photos: PhotoReference[]; initialIndex?: number }
}

export const photoRoutes = (
	<Stack.Group screenOptions={{ presentation: "fullScreenModal", animation: "fade" }}>
		<Stack.Screen name="Gallery" component={GalleryScreen} />
	</Stack.Group>
)
