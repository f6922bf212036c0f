import { Asset } from "expo-asset"
import { fetch } from "expo/fetch"
import type { ResourceKey } from "i18next"

/**
 * Reads a JSON file that is part of the app binary. It is named *.txt, because Metro compiles a
 * .json file into the bytecode.
 */
export async function readJsonAsset<Data>(assetId: number): Promise<Data> {
	const asset = await Asset.fromModule(assetId).downloadAsync()
	const response = await fetch(asset.localUri ?? asset.uri)
	return response.json()
}

/** Reads the copy of locales/<code>.json that metro.shared.js makes. */
export function readTranslationAsset(code: string): Promise<ResourceKey> {
	return readJsonAsset(require.context("../assets/locales")(`./${code}.txt`))
}
