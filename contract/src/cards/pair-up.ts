interface AtInstitution {
  institutionId: string | null;
  institutionName: string;
}

function atSameInstitution(first: AtInstitution, second: AtInstitution): boolean {
  return first.institutionId && second.institutionId
    ? first.institutionId === second.institutionId
    : first.institutionName === second.institutionName;
}

/**
 * The bureau and the institutions share no key, so their records are paired by likeness, surest
 * test first. Each record is paired at most once, which keeps real twins apart.
 */
export function pairUp<Reported extends AtInstitution, Linked extends AtInstitution>(
  reported: readonly Reported[],
  linked: readonly Linked[],
  likenesses: readonly ((reported: Reported, linked: Linked) => boolean)[],
): { pairs: Map<Linked, Reported>; onlyReported: Reported[] } {
  const pairs = new Map<Linked, Reported>();
  const unpaired = new Set(reported);
  for (const isAlike of likenesses) {
    for (const record of linked.filter((candidate) => !pairs.has(candidate))) {
      const match = [...unpaired].find(
        (candidate) => atSameInstitution(candidate, record) && isAlike(candidate, record),
      );
      if (!match) continue;
      pairs.set(record, match);
      unpaired.delete(match);
    }
  }
  return { pairs, onlyReported: [...unpaired] };
}
