import type { TFunction } from "i18next";

import type { IconName } from "@/components/ui/Icon";
import { colors, statusColors } from "@/constants/theme";
import type { Activity, ApplicationStatus, CallOutcome, DocumentType } from "@/lib/api/types";
import { formatRupees } from "@/lib/format/money";
import { joinParts } from "@/lib/format/text";
import { formatDate } from "@/lib/format/time";
import { STATUS_ICONS } from "@/lib/statuses";
import type { ApplicationInput } from "@/lib/validation/applicationForm";

interface ActivityDescription {
  icon: IconName;
  color: string;
  title: string;
  detail?: string | null;
}

/** Turns an activity's codes into words. What `fromValue` and `toValue` hold depends on `kind`. */
export function describeActivity(activity: Activity, t: TFunction): ActivityDescription {
  const { fromValue, toValue, text } = activity;
  switch (activity.kind) {
    case "created":
      return {
        icon: "sparkles",
        color: colors.info,
        title: toValue === "import" ? t("timeline.imported") : t("timeline.created"),
      };
    case "edited": {
      const fields = (toValue?.split(",") ?? []) as (keyof ApplicationInput)[];
      return {
        icon: "create",
        color: colors.neutral,
        title: t("timeline.edited"),
        detail: fields.map((field) => t(`fields.${field}`)).join(", "),
      };
    }
    case "status_change":
      return describeStatusChange(activity, t);
    case "note":
      if (!toValue) return { icon: "chatbox-ellipses", color: colors.text, title: text ?? "" };
      return {
        icon: "call",
        color: toValue === "spoke" ? colors.success : colors.neutral,
        title: t("timeline.call", { outcome: t(`calls.outcomes.${toValue as CallOutcome}`) }),
        detail: text,
      };
    case "reassigned":
      return {
        icon: "swap-horizontal",
        color: colors.violet,
        title: t("timeline.reassigned", { name: activity.assigneeName }),
      };
    case "document": {
      const type = t(`documents.types.${(toValue ?? fromValue) as DocumentType}`);
      return toValue
        ? {
            icon: "document-attach",
            color: colors.info,
            title: t("timeline.documentAdded", { type }),
          }
        : { icon: "trash", color: colors.danger, title: t("timeline.documentRemoved", { type }) };
    }
    case "followup_done":
      return {
        icon: "checkmark-done",
        color: colors.success,
        title: text ? t("timeline.followUpDone", { purpose: text }) : t("followUps.completed"),
      };
  }
}

function describeStatusChange(
  { fromValue, toValue, amount, disbursedOn, holdReason, text }: Activity,
  t: TFunction,
): ActivityDescription {
  const status = toValue as ApplicationStatus;
  const detail = joinParts(
    amount && formatRupees(amount),
    disbursedOn && formatDate(disbursedOn, t),
    holdReason && t(`holdReasons.${holdReason}`),
    text,
  );
  if (fromValue === "disbursed")
    return { icon: "arrow-undo", color: colors.danger, title: t("timeline.reverted"), detail };
  return {
    icon: STATUS_ICONS[status],
    color: statusColors[status],
    title: t("timeline.moved", { status: t(`statuses.${status}`) }),
    detail,
  };
}
