import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/Avatar";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { type MenuItem, MenuSheet } from "@/components/ui/MenuSheet";
import { Notice } from "@/components/ui/Notice";
import { useMember } from "@/context/MemberContext";
import { useMemberWrites } from "@/hooks/useMembers";
import { useWorkload } from "@/hooks/useReports";
import type { Member, Schemas } from "@/lib/api/types";
import { formatPhone, joinParts } from "@/lib/format/text";
import { openSheet } from "@/lib/stores/sheetStore";
import { showSuccessToast } from "@/lib/stores/toastStore";

const CHANGES = {
  promote: { icon: "shield-checkmark-outline", update: { role: "manager" } },
  demote: { icon: "person-outline", update: { role: "agent" } },
  deactivate: { icon: "person-remove-outline", update: { active: false } },
  reactivate: { icon: "refresh", update: { active: true } },
} satisfies Record<string, Pick<MenuItem, "icon"> & { update: Schemas["MemberUpdate"] }>;

type MemberChange = keyof typeof CHANGES;

export function MemberRow({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const isCurrentMember = useMember().id === member.id;
  const subtitle = joinParts(t(`roles.${member.role}`), formatPhone(member.phone));

  function openMenu(): void {
    const roleChange = member.role === "agent" ? "promote" : "demote";
    const changes: MemberChange[] = member.active ? [roleChange, "deactivate"] : ["reactivate"];
    const items = changes.map((change) => ({
      title: t(`team.${change}.action`),
      icon: CHANGES[change].icon,
      isDestructive: change === "deactivate",
      onPress: () => openSheet(<MemberChangeSheet member={member} change={change} />),
    }));
    openSheet(<MenuSheet title={member.name} subtitle={subtitle} items={items} />);
  }

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={joinParts(member.name, isCurrentMember && t("team.you"))}
      subtitle={subtitle}
      onPress={openMenu}
    />
  );
}

function MemberChangeSheet({
  member,
  change,
}: {
  member: Member;
  change: MemberChange;
}): ReactNode {
  const { t } = useTranslation();
  const { updateMember } = useMemberWrites();
  const openCount = useWorkload().data?.find(({ memberId }) => memberId === member.id)?.openCount;
  const isDeactivation = change === "deactivate";

  async function saveChange(): Promise<void> {
    await updateMember(member.id, CHANGES[change].update);
    showSuccessToast(t("common.saved"));
  }

  return (
    <ConfirmSheet
      isDestructive={isDeactivation}
      title={t(`team.${change}.title`, { name: member.name })}
      message={t(`team.${change}.message`)}
      confirmLabel={t(`team.${change}.action`)}
      onConfirm={saveChange}
    >
      {isDeactivation && openCount !== undefined && (
        <Notice
          icon="documents-outline"
          message={t("team.openApplications", { count: openCount })}
        />
      )}
    </ConfirmSheet>
  );
}
