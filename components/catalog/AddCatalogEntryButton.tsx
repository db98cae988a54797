import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "@/components/form/NameSheet";
import { Button } from "@/components/ui/Button";
import { useCatalogWrites } from "@/hooks/useCatalog";
import type { CatalogKind } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";

interface AddCatalogEntryButtonProps {
  kind: CatalogKind;
  variant?: "primary" | "secondary";
  onAdded?: (id: string) => void;
}

export function AddCatalogEntryButton({
  kind,
  variant,
  onAdded,
}: AddCatalogEntryButtonProps): ReactNode {
  const { t } = useTranslation();
  const { createEntry } = useCatalogWrites(kind);
  const label = t(`catalog.${kind}.add`);

  function openNameSheet(): void {
    const id = randomUUID();
    openSheet(
      <NameSheet
        title={label}
        onSave={(name) => createEntry(id, name).then(() => onAdded?.(id))}
      />,
    );
  }

  return <Button variant={variant} icon="add" label={label} onPress={openNameSheet} />;
}
