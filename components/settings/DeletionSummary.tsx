import { partition } from "es-toolkit"
import { useTranslation } from "react-i18next"
import { Card } from "@/components/ui/Card"
import { SectionTitle } from "@/components/ui/SectionTitle"
import { formatNames } from "@/helpers/names"
import { useOwnChildren } from "@/hooks/useOwnChildren"
import { IconText } from "./IconText"

/** Lists what deleting the account erases, and what it keeps. */
export function DeletionSummary() {
	const { t } = useTranslation()
	const [keptNames, erasedNames] = partition(
		useOwnChildren() ?? [],
		(child) => child.guardianIds.length > 1,
	).map((children) => formatNames(children.map((child) => child.firstName)))

	const erasedItems = [
		t("account.deletion.erased.profile"),
		...(erasedNames ? [t("account.deletion.erased.children", { names: erasedNames })] : []),
		t("account.deletion.erased.content"),
		t("account.deletion.erased.roles"),
	]
	const keptItems = [
		...(keptNames ? [t("account.deletion.kept.children", { names: keptNames })] : []),
		t("account.deletion.kept.content"),
	]

	return (
		<>
			<SectionTitle title={t("account.deletion.erased.title")} />
			<Card className="gap-3">
				{erasedItems.map((text) => (
					<IconText key={text} icon="close-circle" iconColor="danger" text={text} />
				))}
			</Card>
			<SectionTitle title={t("account.deletion.kept.title")} />
			<Card className="gap-3">
				{keptItems.map((text) => (
					<IconText key={text} icon="checkmark-circle" iconColor="success" text={text} />
				))}
			</Card>
		</>
	)
}
