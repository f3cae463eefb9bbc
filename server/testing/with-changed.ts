/** Changes settings while `work` runs, so that a short time limit binds only the call that must meet it. */
export async function withChanged<Settings extends object, Result>(
  settings: Settings,
  changes: Partial<Settings>,
  work: () => Promise<Result>,
): Promise<Result> {
  const before = { ...settings };
  Object.assign(settings, changes);
  try {
    return await work();
  } finally {
    Object.assign(settings, before);
  }
}
