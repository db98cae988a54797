import { router } from "expo-router";

export const DETAIL_SECTIONS = ["timeline", "details", "followUps", "documents"] as const;

export type DetailSection = (typeof DETAIL_SECTIONS)[number];

export function openApplication(id: string, section?: DetailSection): void {
  router.navigate({ pathname: "/applications/[id]", params: { id, ...(section && { section }) } });
}

/** A screen opened by a link has nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
