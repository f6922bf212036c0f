import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { HttpResponse } from "msw"
import { pressByRole } from "@/test/support/interactions"
import { mockRoute } from "@/test/support/mockApi"
import { renderScreen } from "@/test/support/renderScreen"

it("sends an edited report with the clientId of the one that failed", async () => {
	const failedRequests = mockRoute(
		"post",
		"/reports",
		() => new HttpResponse(null, { status: 500 }),
	)
	await renderScreen("Report", { params: { targetType: "comment", targetId: "comment" } })
	await pressByRole("button", "Send rapport")
	await waitFor(() => expect(failedRequests).toHaveLength(1))
	const requests = mockRoute("post", "/reports", () => {})

	fireEvent.changeText(screen.getByLabelText(/^Hva er galt/), "Reklame")
	await pressByRole("button", "Send rapport")

	await screen.findByText("Takk, rapporten er sendt.")
	expect(requests[0]?.body).toEqual({ ...failedRequests[0]?.body, reason: "Reklame" })
})
