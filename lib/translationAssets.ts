import { Asset } from "expo-asset"
import { fetch } from "expo/fetch"
import type { ResourceKey } from "i18next"

/** Reads the copy of locales/<code>.json that metro.shared.js makes. It is part of the app binary. */
export async function readTranslationAsset(code: string): Promise<ResourceKey> {
	const requireAsset = require.context("../assets/locales")
	const asset = await Asset.fromModule(requireAsset(`./${code}.txt`)).downloadAsync()
	const response = await fetch(asset.localUri ?? asset.uri)
	return response.json()
}
