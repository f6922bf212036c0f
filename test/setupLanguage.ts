import "@/lib/i18n"

jest.mock("@/lib/jsonAssets", () => ({
	readTranslationAsset: jest.fn(async (code) => require(`@/locales/${code}.json`)),
}))
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "nb" }]) }))
