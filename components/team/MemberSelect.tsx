import type { ReactNode } from "react";

import { type RecordSelectProps, RecordSheet } from "@/components/form/RecordSheet";
import { SelectBox } from "@/components/form/SelectBox";
import { useMember } from "@/context/MemberContext";
import { useMembers } from "@/hooks/useMembers";
import { openSheet } from "@/lib/stores/sheetStore";

export function MemberSelect(props: RecordSelectProps): ReactNode {
  const currentMember = useMember();
  const member = (useMembers().data ?? [currentMember]).find(({ id }) => id === props.value);
  return (
    <SelectBox
      placeholder={props.emptyLabel}
      {...props}
      valueLabel={member?.name}
      onPress={() => openSheet(<MemberSheet {...props} />)}
    />
  );
}

export function MemberSheet(props: RecordSelectProps): ReactNode {
  return <RecordSheet {...props} query={useMembers()} hasAvatars />;
}
