import type { ReactNode } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useDuplicate } from "@/hooks/useApplication";
import { openApplication } from "@/lib/navigation";
import type { ApplicationInput, ApplicationValues } from "@/lib/validation/applicationForm";
import { parseIndianMobile } from "@/lib/validation/parsers";

interface DuplicateNoticeProps {
  control: Control<ApplicationInput, unknown, ApplicationValues>;
  applicationId: string;
}

export function DuplicateNotice({ control, applicationId }: DuplicateNoticeProps): ReactNode {
  const { t } = useTranslation();
  const phone = parseIndianMobile(useWatch({ control, name: "borrowerPhone" }));
  const duplicate = useDuplicate(phone, applicationId);
  if (!duplicate) return null;

  const { applicationId: duplicateId, assigneeName } = duplicate;
  if (!duplicateId)
    return (
      <Notice
        icon="copy-outline"
        message={t("application.duplicateWithColleague", { name: assigneeName })}
      />
    );
  return (
    <Notice
      icon="copy-outline"
      message={t("application.duplicate")}
      action={{
        label: t("application.viewDuplicate"),
        onPress: () => openApplication(duplicateId),
      }}
    />
  );
}
