export interface Size {
	width: number
	height: number
}

type Point = { x: number; y: number }

/** A scale, and the offset of the content's centre from the viewport's centre. */
type Zoom = Point & { scale: number }

export const IDENTITY_ZOOM: Zoom = { x: 0, y: 0, scale: 1 }

const MAX_SCALE = 5

/** Returns the largest size with the aspect ratio of `content` that fits in `viewport`. */
export function fitSize(content: Size, viewport: Size): Size {
	const scale = Math.min(viewport.width / content.width, viewport.height / content.height)
	return { width: content.width * scale, height: content.height * scale }
}

/** Multiplies the scale by `factor`, and keeps the content under `point` in its position. */
export function scaleAroundPoint(zoom: Zoom, factor: number, point: Point, viewport: Size): Zoom {
	"worklet"
	const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE)
	const ratio = scale / zoom.scale
	const originX = point.x - viewport.width / 2
	const originY = point.y - viewport.height / 2
	return { x: originX + (zoom.x - originX) * ratio, y: originY + (zoom.y - originY) * ratio, scale }
}

/** Limits the offset, so that content which overflows the viewport leaves no gap at an edge. */
export function clampZoom({ x, y, scale }: Zoom, content: Size, viewport: Size): Zoom {
	"worklet"
	const maxX = Math.max(content.width * scale - viewport.width, 0) / 2
	const maxY = Math.max(content.height * scale - viewport.height, 0) / 2
	return { x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY), scale }
}
