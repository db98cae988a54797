import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { Fill, Row } from "@/components/ui/Flex";
import { Sheet } from "@/components/ui/Sheet";
import { useSheet } from "@/context/SheetContext";

interface FilterSheetProps<Filters> {
  initialFilters: Partial<Filters>;
  onApply: (filters: Partial<Filters>) => void;
  /** A change to an empty value removes that filter. */
  renderFields: (
    filters: Partial<Filters>,
    changeFilters: (changes: Partial<Filters>) => void,
  ) => ReactNode;
}

export function FilterSheet<Filters>({
  initialFilters,
  onApply,
  renderFields,
}: FilterSheetProps<Filters>): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [filters, setFilters] = useState(initialFilters);

  function changeFilters(changes: Partial<Filters>): void {
    const entries = Object.entries({ ...filters, ...changes }).filter(([, value]) => value);
    setFilters(Object.fromEntries(entries) as Partial<Filters>);
  }

  function applyFilters(newFilters: Partial<Filters>): void {
    onApply(newFilters);
    close();
  }

  const footer = (
    <Row>
      <Button variant="secondary" label={t("filters.reset")} onPress={() => applyFilters({})} />
      <Fill>
        <Button label={t("filters.apply")} onPress={() => applyFilters(filters)} />
      </Fill>
    </Row>
  );
  return (
    <Sheet title={t("filters.title")} footer={footer}>
      {renderFields(filters, changeFilters)}
    </Sheet>
  );
}
