import type { CouncilRoleInput } from "@/types/api"
import { useMutation } from "./useMutation"

type RoleMutation<Arguments extends unknown[]> = ReturnType<typeof useMutation<unknown, Arguments>>

export function useGrantRole(): RoleMutation<[CouncilRoleInput]> {
	return useMutation((api, body: CouncilRoleInput) => api.PUT("/council-roles", { body }))
}

export function useClearRole(roleId: string): RoleMutation<[]> {
	return useMutation(
		(api) => api.DELETE("/council-roles/{role_id}", { params: { path: { role_id: roleId } } }),
		{ removedEntity: { type: "councilRole", id: roleId } },
	)
}
