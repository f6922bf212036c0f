import * as ImagePicker from "expo-image-picker"

export type PhotoSource = "camera" | "library"

export async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
	const { granted } =
		source === "camera"
			? await ImagePicker.requestCameraPermissionsAsync()
			: await ImagePicker.requestMediaLibraryPermissionsAsync()
	return granted
}

/** Returns the URIs of the chosen files, or none if the user cancels. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<string[]> {
	const { assets } =
		source === "camera"
			? await ImagePicker.launchCameraAsync({ mediaTypes: "images" })
			: await ImagePicker.launchImageLibraryAsync({
					mediaTypes: "images",
					allowsMultipleSelection: maxCount > 1,
					selectionLimit: maxCount,
					orderedSelection: true,
				})
	return assets?.map((asset) => asset.uri) ?? []
}
