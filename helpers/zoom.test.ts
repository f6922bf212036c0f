import { clampZoom, fitSize, IDENTITY_ZOOM, scaleAroundPoint } from "./zoom"

const viewport = { width: 400, height: 800 }

test.each([
	[
		{ width: 2000, height: 1500 },
		{ width: 400, height: 300 },
	],
	[
		{ width: 500, height: 2000 },
		{ width: 200, height: 800 },
	],
])("fits %j as %j", (content, expected) => {
	expect(fitSize(content, viewport)).toEqual(expected)
})

test("keeps the focal point in its position", () => {
	const zoom = scaleAroundPoint(IDENTITY_ZOOM, 2, { x: 300, y: 350 }, viewport)

	expect(zoom).toEqual({ x: -100, y: 50, scale: 2 })
})

test.each([
	[0.2, 1],
	[50, 5],
])("limits a factor of %d to a scale of %d", (factor, expected) => {
	expect(scaleAroundPoint(IDENTITY_ZOOM, factor, { x: 0, y: 0 }, viewport).scale).toBe(expected)
})

test("stops at the content's edge, and centres an axis that fits", () => {
	const zoom = clampZoom({ x: 900, y: 90, scale: 2 }, { width: 400, height: 300 }, viewport)

	expect(zoom).toEqual({ x: 200, y: 0, scale: 2 })
})
