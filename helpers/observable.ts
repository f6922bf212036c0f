export class Emitter<Value> {
	private readonly listeners = new Set<(value: Value) => void>()

	/** Returns a function that unsubscribes. */
	readonly subscribe = (listener: (value: Value) => void): (() => void) => {
		this.listeners.add(listener)
		return () => void this.listeners.delete(listener)
	}

	emit(value: Value): void {
		for (const listener of [...this.listeners]) listener(value)
	}
}

/** A value that notifies its subscribers when it changes. Components read it with `useStore`. */
export class Store<Value> {
	private readonly changes = new Emitter<Value>()
	readonly subscribe = this.changes.subscribe

	constructor(private value: Value) {}

	readonly getValue = (): Value => this.value

	setValue(value: Value): void {
		if (value === this.value) return
		this.value = value
		this.changes.emit(value)
	}
}
