export { MemberStack as default } from "@/components/layout/MemberStack";
