import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { OptionSheet } from "@/components/ui/OptionSheet";
import { QueryFallback } from "@/components/ui/QueryFallback";

import type { ChoiceProps } from "./ControlledField";

export interface RecordSelectProps extends ChoiceProps {
  placeholder?: string;
  /** Adds a first option, whose value is the empty string. */
  emptyLabel?: string;
  includesInactive?: boolean;
}

interface RecordSheetProps extends RecordSelectProps {
  query: UseQueryResult<{ id: string; name: string; active: boolean }[]>;
  hasAvatars?: boolean;
  footer?: ReactNode;
}

/** Picks a member, lender or loan type. An inactive one is offered only if it is the value. */
export function RecordSheet({
  query,
  label,
  value,
  onChange,
  emptyLabel,
  includesInactive,
  hasAvatars,
  footer,
}: RecordSheetProps): ReactNode {
  const options = (query.data ?? [])
    .filter(({ id, active }) => active || includesInactive || id === value)
    .map(({ id, name }) => ({ value: id, label: name, hasAvatar: hasAvatars }));
  const emptyOptions = query.data && emptyLabel ? [{ value: "", label: emptyLabel }] : [];

  return (
    <OptionSheet
      title={label}
      options={[...emptyOptions, ...options]}
      selectedValue={value}
      onSelect={onChange}
      footer={footer}
      fallback={
        !query.data && <QueryFallback isCompact error={query.error} skeletonHeights={[165]} />
      }
    />
  );
}
