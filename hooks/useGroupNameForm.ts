import { zodResolver } from "@hookform/resolvers/zod"
import { useForm, type UseFormReturn } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { z } from "zod"
import { MAX_NAME_LENGTH } from "@/helpers/limits"
import { buildTextSchema } from "@/helpers/validation"
import type { ConversationUpdate } from "@/types/api"

export function useGroupNameForm(name: string): UseFormReturn<ConversationUpdate> {
	const { t } = useTranslation()
	const schema = z.object({ name: buildTextSchema(t, MAX_NAME_LENGTH) })

	return useForm({ resolver: zodResolver(schema), defaultValues: { name } })
}
