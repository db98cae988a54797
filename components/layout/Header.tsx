import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SyncBanners } from "@/components/offline/SyncBanners";
import { AppText, Caption } from "@/components/ui/AppText";
import { Column, Fill, Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/constants/theme";
import { useMember } from "@/context/MemberContext";
import { goBack } from "@/lib/navigation";

interface HeaderProps extends PropsWithChildren {
  title: string;
}

/** The header of a tab. `overline` defaults to the organisation's name. */
export function TabHeader({
  title,
  overline,
  children,
}: HeaderProps & { overline?: string }): ReactNode {
  const { organisationName } = useMember();
  return (
    <HeaderFrame>
      <Fill>
        <Caption numberOfLines={1}>{overline ?? organisationName}</Caption>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </Fill>
      {children}
    </HeaderFrame>
  );
}

/** The header of a screen above the tabs. */
export function StackHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <HeaderFrame>
      <BackButton />
      <Fill>
        <AppText role="heading" variant="name" numberOfLines={2}>
          {title}
        </AppText>
      </Fill>
      {children}
    </HeaderFrame>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />;
}

function HeaderFrame({ children }: PropsWithChildren): ReactNode {
  return (
    <Column style={styles.header}>
      <Row style={styles.titleRow}>{children}</Row>
      <SyncBanners />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titleRow: { gap: 10 },
});
