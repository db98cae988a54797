import type { ReactNode } from "react";

import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useLanguage } from "@/hooks/useProfile";
import type { Language } from "@/lib/api/types";
import { setLanguage } from "@/lib/i18n";

/** Each language is named in itself, so that a reader of either finds it. */
const LANGUAGES: { value: Language; label: string }[] = [
  { value: "en", label: "English" },
  { value: "hi", label: "हिन्दी" },
];

export function LanguageSwitch(): ReactNode {
  return (
    <SegmentedControl segments={LANGUAGES} selectedValue={useLanguage()} onSelect={setLanguage} />
  );
}
