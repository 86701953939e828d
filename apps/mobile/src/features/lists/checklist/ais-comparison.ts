interface CodeDifference {
  kind: "missing" | "extra" | "misplaced";
  code: string;
  /** From 1; 0 where the code is absent. */
  listPosition: number;
  aisPosition: number;
}

/**
 * Compares the list with what AİS shows. Order is judged among the codes that both have, so one
 * missing code does not make every later one misplaced.
 */
export function compareWithAis(listCodes: string[], pastedCodes: string[]): CodeDifference[] {
  const aisCodes = [...new Set(pastedCodes)];
  const sharedInListOrder = listCodes.filter((code) => aisCodes.includes(code));
  const sharedInAisOrder = aisCodes.filter((code) => listCodes.includes(code));

  function describeCodes(kind: CodeDifference["kind"], codes: string[]): CodeDifference[] {
    return codes.map((code) => ({
      kind,
      code,
      listPosition: listCodes.indexOf(code) + 1,
      aisPosition: aisCodes.indexOf(code) + 1,
    }));
  }

  const missingCodes = listCodes.filter((code) => !aisCodes.includes(code));
  const extraCodes = aisCodes.filter((code) => !listCodes.includes(code));
  const misplacedCodes = sharedInListOrder.filter(
    (code, index) => code !== sharedInAisOrder[index],
  );
  return [
    ...describeCodes("missing", missingCodes),
    ...describeCodes("extra", extraCodes),
    ...describeCodes("misplaced", misplacedCodes),
  ];
}
