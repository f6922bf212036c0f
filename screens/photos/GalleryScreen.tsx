import { StatusBar } from "expo-status-bar"
import { useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, Text, useWindowDimensions, View, type ViewToken } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { GalleryPage } from "@/components/photos/GalleryPage"
import { getFontClass } from "@/components/ui/fontClasses"
import { IconButton } from "@/components/ui/IconButton"
import type { RootScreenProps } from "@/types/navigation"

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 51 }

export function GalleryScreen({ navigation, route }: RootScreenProps<"Gallery">) {
	const { photos, initialIndex = 0 } = route.params
	const { t, i18n } = useTranslation()
	const { width, height } = useWindowDimensions()
	const insets = useSafeAreaInsets()
	const [currentIndex, setCurrentIndex] = useState(initialIndex)
	const [isZoomed, setIsZoomed] = useState(false)

	const formatPosition = (index: number) =>
		t("photos.position", { number: index + 1, total: photos.length })

	// FlatList requires that this callback never changes.
	const handleViewableItemsChanged = useCallback(
		({ viewableItems }: { viewableItems: ViewToken[] }) =>
			setCurrentIndex((index) => viewableItems[0]?.index ?? index),
		[],
	)

	return (
		<View className="flex-1 bg-black">
			<StatusBar style="light" />
			<FlatList
				testID="gallery-pages"
				horizontal
				pagingEnabled
				tabIndex={0}
				scrollEnabled={!isZoomed}
				showsHorizontalScrollIndicator={false}
				data={photos}
				initialScrollIndex={initialIndex}
				initialNumToRender={1}
				windowSize={3}
				getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
				viewabilityConfig={VIEWABILITY_CONFIG}
				onViewableItemsChanged={handleViewableItemsChanged}
				renderItem={({ item, index }) => (
					<GalleryPage
						photo={item}
						label={formatPosition(index)}
						viewport={{ width, height }}
						onZoomChange={setIsZoomed}
					/>
				)}
			/>
			<View
				className="absolute inset-x-0 top-0 flex-row items-center gap-3 bg-black/55 px-4 pb-2"
				style={{ paddingTop: insets.top + 8 }}
			>
				<IconButton icon="close" label={t("common.close")} onPress={navigation.goBack} />
				<Text
					role="heading"
					aria-live="polite"
					className={`flex-1 text-left text-base text-white ${getFontClass(i18n.language, "bold")}`}
				>
					{formatPosition(currentIndex)}
				</Text>
			</View>
		</View>
	)
}
