import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import type { ImportPreview } from "@/lib/api/types";
import { formatNumberRanges } from "@/lib/format/text";

const MAX_LISTED_COUNT = 40;

/** What the import will add or skip besides the ready rows. */
export function ImportEffects({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const effects = [
    { icon: "business", title: t("import.newLenders"), items: preview.newLenderNames },
    { icon: "pricetags", title: t("import.newLoanTypes"), items: preview.newLoanTypeNames },
    {
      icon: "person",
      title: t("import.unmatchedAssignees"),
      items: preview.unmatchedAssigneeNames,
    },
    {
      icon: "copy",
      title: t("import.duplicateRows"),
      items: formatNumberRanges(preview.duplicateRowNumbers),
    },
  ] as const;
  const presentEffects = effects.filter(({ items }) => items.length > 0);
  if (presentEffects.length === 0) return null;

  return (
    <ListCard>
      {presentEffects.map(({ icon, title, items }) => (
        <ListRow
          key={icon}
          icon={icon}
          iconColor={colors.info}
          title={title}
          subtitle={
            items.slice(0, MAX_LISTED_COUNT).join(", ") +
            (items.length > MAX_LISTED_COUNT ? ", …" : "")
          }
        />
      ))}
    </ListCard>
  );
}
