import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { colors } from "@/constants/theme";
import { useUnsentCount } from "@/hooks/useUnsentCount";
import { useRefusedWrites } from "@/hooks/useWriteQueue";

/** Warns before an action that deletes the member's unsent items. */
export function UnsentNotice(): ReactNode {
  const { t } = useTranslation();
  const count = useUnsentCount() + useRefusedWrites().length;
  return (
    count > 0 && <Notice color={colors.danger} message={t("settings.unsentWarning", { count })} />
  );
}
