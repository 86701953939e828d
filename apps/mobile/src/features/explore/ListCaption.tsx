import { AppText } from "@/components/AppText";

export function ListCaption({ text }: { text: string }) {
  return (
    <AppText variant="badge" color="secondaryText">
      {text}
    </AppText>
  );
}
