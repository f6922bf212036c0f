import { mapValues } from "es-toolkit"
import { Profiler, type ComponentType } from "react"

/** The profiled components in whose subtree something has rendered. */
export const renderedNames = new Set<string>()

/** For `jest.mock`: returns the module at `path` with a Profiler around each of its components. */
export function profileComponents(path: string) {
	const components = jest.requireActual<Record<string, ComponentType>>(path)
	return mapValues(components, (Component, name) => {
		return function ProfiledComponent(props: object) {
			return (
				<Profiler id={name} onRender={() => renderedNames.add(name)}>
					<Component {...props} />
				</Profiler>
			)
		}
	})
}
