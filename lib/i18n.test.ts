import { getDeviceLanguage, i18n } from "./i18n"

test.each(["{{count}}", "$t(common.back)", "<b>x</b>", "$&", "a\nb"])(
	"shows the interpolated value %j as typed",
	(label) => {
		expect(i18n.t("common.labelWithCount", { label, count: 2 })).toBe(`${label}, 2 nye`)
	},
)

test("selects the singular form for a count of 1", () => {
	expect(i18n.t("common.labelWithCount", { label: "Meldinger", count: 1 })).toBe("Meldinger, 1 ny")
})

test.each([
	[["no"], "nb"],
	[["nn", "en"], "nb"],
	[["en", "nb"], "en"],
	[["ja", "nb"], "nb"],
	[["ja", null], "en"],
])("maps the device languages %j to %s", (codes, expected) => {
	const { getLocales } = jest.requireMock("expo-localization")
	getLocales.mockReturnValueOnce(codes.map((languageCode) => ({ languageCode })))

	expect(getDeviceLanguage()).toBe(expected)
})
