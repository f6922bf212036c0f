import { i18n } from "@/lib/i18n"
import {
	buildCollectionSchema,
	describeNumberChange,
	normalizeVippsNumber,
	parseAmount,
} from "./collections"

test.each([
	["150", 150],
	["150,-", 150],
	["150,00 kr", 150],
	["Kr. 150,–", 150],
	["150 kroner", 150],
	["١٥٠", 150],
	["kr 1 500", 1500],
	["1.500", 1500],
	["NOK 1,500.00", 1500],
])("the amount %j is %i kroner", (text, expectedAmount) => {
	expect(parseAmount(text)).toBe(expectedAmount)
})

test.each(["", "0", "-150", "149,50", "100-150", "hundre", "1e3", "100001"])(
	"the amount %j is an error on its field",
	(amount) => {
		const { error } = buildCollectionSchema(i18n.t).safeParse({ amount, vippsNumber: "12345" })

		expect(error?.issues.map(({ path }) => path)).toEqual([["amount"]])
	},
)

test.each([
	["912 34 567", "+4791234567"],
	["0047 91234567", "+4791234567"],
	["#12 345", "12345"],
	["9123456", null],
	["123", null],
])("the Vipps number %j is normalized to %j", (text, expectedNumber) => {
	expect(normalizeVippsNumber(text)).toBe(expectedNumber)
})

test.each([
	["the old number", "12345", expect.stringMatching(/^Du betalte til .?12345/)],
	["no number", null, expect.stringContaining("ble endret 17. august")],
	["the new number", "54321", null],
])("the warning after a number change fits a payment to %s", (_description, number, expected) => {
	const collection = {
		suggestedAmount: 50,
		vippsNumber: "54321",
		numberChangedAt: `${new Date().getFullYear()}-08-17T10:00:00Z`,
		payments: [],
	}

	expect(describeNumberChange(collection, number, "Kari")).toEqual(expected)
})
