import { createContext, useContext, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

const LanguageContext = createContext("nb")

interface LanguageProviderProps {
	children: ReactNode
}

export function LanguageProvider({ children }: LanguageProviderProps) {
	const { i18n } = useTranslation()

	return <LanguageContext value={i18n.language}>{children}</LanguageContext>
}

/** Returns the language code without `useTranslation`'s subscription, for every text and icon. */
export function useLanguage(): string {
	return useContext(LanguageContext)
}
