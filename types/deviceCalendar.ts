export interface CalendarEntry {
	title: string
	startDate: Date
	endDate: Date
	allDay: boolean
	location: string
	notes: string
}

export interface DeviceCalendar {
	/** Opens the system's form for a new calendar entry, in which the user saves or discards it. */
	openEntryForm: (entry: CalendarEntry) => Promise<void>
}
