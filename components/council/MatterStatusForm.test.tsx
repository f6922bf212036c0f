import { fireEvent, screen } from "@testing-library/react-native"
import { buildMatter } from "@/test/factories/council"
import { mockRoute } from "@/test/support/mockApi"
import { renderSignedIn } from "@/test/support/render"
import { MatterStatusForm } from "./MatterStatusForm"

const matter = buildMatter({ status: "active", decision: "Vi spør rektor.", canChangeStatus: true })

async function submitForm() {
	const requests = mockRoute("put", "/council-matters/{matter_id}/status", () => matter)
	fireEvent.press(await screen.findByRole("button", { name: "Lagre", disabled: false }))
	await screen.findByText("Saken er oppdatert.")
	return requests[0]?.body
}

test("omits an untouched decision, which another board member may have changed", async () => {
	await renderSignedIn(<MatterStatusForm matter={matter} />)

	fireEvent.press(screen.getByRole("tab", { name: "Avsluttet" }))

	expect(await submitForm()).toEqual({ status: "closed" })
})

test("clears the decision when its text is deleted", async () => {
	await renderSignedIn(<MatterStatusForm matter={matter} />)

	fireEvent.changeText(screen.getByLabelText("Vedtak eller merknad"), "")

	expect(await submitForm()).toEqual({ status: "active", decision: "" })
})
