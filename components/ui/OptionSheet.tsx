import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { colors } from "@/constants/theme";
import { useSheet } from "@/context/SheetContext";

import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { ListCard } from "./Card";
import { ListRow } from "./ListRow";
import { SearchInput } from "./SearchInput";
import { Sheet, type SheetProps } from "./Sheet";

const MIN_SEARCHABLE_COUNT = 9;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  hasAvatar?: boolean;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, "title" | "subtitle" | "footer"> {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** For a sheet whose footer confirms the choice. */
  staysOpen?: boolean;
  /** Shown in place of an empty list. */
  fallback?: ReactNode;
}

/** Picks one of `options`. A long list gets a search field. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  staysOpen,
  fallback,
  ...sheet
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [search, setSearch] = useState("");
  const term = search.trim().normalize().toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(term));

  function selectValue(value: Value): void {
    if (!staysOpen) close();
    onSelect(value);
  }

  const header = options.length >= MIN_SEARCHABLE_COUNT && (
    <SearchInput placeholder={t("common.search")} value={search} onChangeText={setSearch} />
  );
  return (
    <Sheet {...sheet} header={header}>
      {matches.length > 0 ? (
        <ListCard>
          {matches.map(({ value, label, description, hasAvatar }) => (
            <ListRow
              key={String(value)}
              title={label}
              subtitle={description}
              leading={hasAvatar && <Avatar name={label} />}
              isChecked={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </ListCard>
      ) : (
        fallback || (
          <AppText color={colors.textSecondary} isCentered>
            {term ? t("common.noMatches") : t("common.noOptions")}
          </AppText>
        )
      )}
    </Sheet>
  );
}
