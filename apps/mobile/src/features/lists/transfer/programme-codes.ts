const CODE_LENGTH = 9;

/** Far above a list of 24 with any notes around it. */
export const MAX_PASTED_LENGTH = 50_000;

/** Every run of exactly nine digits, in order. Phone and identity numbers are longer. */
export function extractProgrammeCodes(text: string): string[] {
  return (text.match(/\d+/g) ?? []).filter((digits) => digits.length === CODE_LENGTH);
}

/** Groups any nine-digit number in threes, so that an import does not read it as a code. */
export function escapeProgrammeCodes(text: string): string {
  return text.replace(/\d+/g, (digits) =>
    digits.length === CODE_LENGTH ? digits.replace(/(\d{3})(\d{3})(\d{3})/, "$1 $2 $3") : digits,
  );
}
