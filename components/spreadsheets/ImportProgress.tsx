import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Caption } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";

export function ImportProgress({ uploadFraction }: { uploadFraction: number }): ReactNode {
  const { t } = useTranslation();
  const label =
    uploadFraction < 1
      ? t("import.sending", { percent: Math.round(uploadFraction * 100) })
      : t("import.processing");
  return (
    <>
      <Caption aria-live="polite">{label}</Caption>
      <ProgressBar fraction={uploadFraction} label={label} />
    </>
  );
}
