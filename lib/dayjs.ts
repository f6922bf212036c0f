import dayjs from "dayjs"
import "dayjs/locale/nb"
import relativeTime from "dayjs/plugin/relativeTime"
import updateLocale from "dayjs/plugin/updateLocale"
import { i18n } from "./i18n"

dayjs.extend(relativeTime)
dayjs.extend(updateLocale)

dayjs.updateLocale("en", { weekStart: 1 })
dayjs.updateLocale("nb", {
	weekdaysShort: ["søn.", "man.", "tir.", "ons.", "tor.", "fre.", "lør."],
	relativeTime: { ...dayjs.Ls.nb?.relativeTime, past: "for %s siden" },
})

dayjs.locale(i18n.language)
i18n.on("languageChanged", (language) => dayjs.locale(language))

export { dayjs }
