import type { ReactNode } from "react";

import { type RecordSelectProps, RecordSheet } from "@/components/form/RecordSheet";
import { SelectBox } from "@/components/form/SelectBox";
import { useIsManager } from "@/context/MemberContext";
import { useSheet } from "@/context/SheetContext";
import { useCatalog } from "@/hooks/useCatalog";
import type { CatalogKind } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";

import { AddCatalogEntryButton } from "./AddCatalogEntryButton";

interface CatalogSelectProps extends RecordSelectProps {
  kind: CatalogKind;
}

export function CatalogSelect(props: CatalogSelectProps): ReactNode {
  const entry = useCatalog(props.kind).data?.find(({ id }) => id === props.value);
  return (
    <SelectBox
      placeholder={props.emptyLabel}
      {...props}
      valueLabel={entry?.name}
      onPress={() => openSheet(<CatalogSheet {...props} />)}
    />
  );
}

export function CatalogSheet({ kind, ...props }: CatalogSelectProps): ReactNode {
  const { close } = useSheet();
  const canAdd = useIsManager() && !props.includesInactive;

  function selectNewEntry(id: string): void {
    props.onChange(id);
    close();
  }

  return (
    <RecordSheet
      {...props}
      query={useCatalog(kind)}
      footer={
        canAdd && <AddCatalogEntryButton kind={kind} variant="secondary" onAdded={selectNewEntry} />
      }
    />
  );
}
