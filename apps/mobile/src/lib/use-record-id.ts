import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** One id for as long as a form is open, so that a double tap on its button saves one record. */
export function useRecordId(): string {
  const [recordId] = useState(() => randomUUID());
  return recordId;
}
