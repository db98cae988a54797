export { MemberStack as default } from "@/components/layout/MemberStack";

export const unstable_settings = { anchor: "(tabs)" };
