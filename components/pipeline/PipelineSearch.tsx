import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchInput } from "@/components/ui/SearchInput";
import { getSearchTerm } from "@/lib/validation/parsers";

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so that a keystroke re-renders nothing but this field. */
export function PipelineSearch({
  onSearch,
}: {
  onSearch: (term: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");

  useEffect(() => {
    const timer = setTimeout(() => onSearch(getSearchTerm(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return <SearchInput placeholder={t("pipeline.search")} value={text} onChangeText={setText} />;
}
