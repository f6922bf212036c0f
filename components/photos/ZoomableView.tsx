import { useState, type ReactNode } from "react"
import { View } from "react-native"
import { Gesture, GestureDetector } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { clampZoom, IDENTITY_ZOOM, scaleAroundPoint, type Size } from "@/helpers/zoom"

const DOUBLE_TAP_SCALE = 2.5

interface ZoomableViewProps {
	viewport: Size
	/** The size of `children` at scale 1. */
	content: Size
	onZoomChange: (isZoomed: boolean) => void
	children: ReactNode
}

export function ZoomableView({ viewport, content, onZoomChange, children }: ZoomableViewProps) {
	const [isZoomed, setIsZoomed] = useState(false)
	const zoom = useSharedValue(IDENTITY_ZOOM)
	const zoomStyle = useAnimatedStyle(() => {
		const { x, y, scale } = zoom.get()
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
	})

	function handleScaleChange(scale: number) {
		setIsZoomed(scale > 1)
		onZoomChange(scale > 1)
	}

	const pinch = Gesture.Pinch()
		.onChange(({ scaleChange, focalX, focalY }) => {
			const nextZoom = scaleAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)
			zoom.set(clampZoom(nextZoom, content, viewport))
		})
		.onEnd(() => scheduleOnRN(handleScaleChange, zoom.get().scale))

	// At scale 1, a drag belongs to the list that pages between photos.
	const pan = Gesture.Pan()
		.enabled(isZoomed)
		.averageTouches(true)
		.onChange(({ changeX, changeY }) => {
			const { x, y, scale } = zoom.get()
			zoom.set(clampZoom({ x: x + changeX, y: y + changeY, scale }, content, viewport))
		})

	const doubleTap = Gesture.Tap()
		.numberOfTaps(2)
		.maxDistance(24)
		.onStart(({ x, y }) => {
			const factor = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE
			const nextZoom = scaleAroundPoint(IDENTITY_ZOOM, factor, { x, y }, viewport)
			zoom.set(withTiming(clampZoom(nextZoom, content, viewport)))
			scheduleOnRN(handleScaleChange, nextZoom.scale)
		})

	return (
		<GestureDetector
			gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
			touchAction={isZoomed ? "none" : "pan-x"}
		>
			<View
				collapsable={false}
				className="items-center justify-center overflow-hidden"
				style={viewport}
			>
				<Animated.View style={[content, zoomStyle]}>{children}</Animated.View>
			</View>
		</GestureDetector>
	)
}
