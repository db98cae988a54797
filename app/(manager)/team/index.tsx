import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StackHeader } from "@/components/layout/Header";
import { Screen, ScreenContent, ScreenFooter } from "@/components/layout/Screen";
import { RecordList } from "@/components/settings/RecordList";
import { AddMemberButton } from "@/components/team/AddMemberButton";
import { MemberRow } from "@/components/team/MemberRow";
import { useMembers } from "@/hooks/useMembers";

export default function TeamScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useMembers();
  return (
    <Screen>
      <StackHeader title={t("team.title")} />
      <ScreenContent>
        <RecordList
          query={query}
          renderRow={(member) => <MemberRow key={member.id} member={member} />}
        />
      </ScreenContent>
      <ScreenFooter>
        <AddMemberButton />
      </ScreenFooter>
    </Screen>
  );
}
