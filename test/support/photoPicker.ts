import type { AppServices } from "@/types/services"
import { pressByRole } from "./interactions"

export const imagePickerMock = {
	requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
	requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
	launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: "file:///camera.jpg" }] })),
	launchImageLibraryAsync: jest.fn(),
}

// Unlike `jest.mock`, a spy also reaches the modules that were imported before this one.
for (const [name, implementation] of Object.entries(imagePickerMock)) {
	jest.spyOn(require("expo-image-picker"), name).mockImplementation(implementation)
}

export const resizeImageMock = jest
	.spyOn(require("@/services/photos/resizeImage"), "resizeImage")
	.mockImplementation(async (uri) => uri)

/** Sends each upload to the mock API, after reporting half of it as sent. */
export const photoServices: Partial<AppServices> = {
	photoTransfer: {
		uploadFile: (_uri, request, onProgress) => {
			onProgress(0.5)
			return fetch(request)
		},
		deleteTemporaryFiles: async () => {},
	},
}

/** Opens the picker with the button `buttonName`, and chooses `fileCount` files in the library. */
export async function pickFromLibrary(buttonName: string, fileCount = 1) {
	const assets = Array.from({ length: fileCount }, (_, index) => ({ uri: `file:///${index}.jpg` }))
	imagePickerMock.launchImageLibraryAsync.mockResolvedValueOnce({ assets })
	await pressByRole("button", buttonName)
	await pressByRole("button", "Velg fra bildene dine")
}
