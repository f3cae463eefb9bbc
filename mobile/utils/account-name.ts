/** With the end of its number, since many accounts share a name. */
export function accountName({
  name,
  maskedNumber,
}: {
  name: string;
  maskedNumber: string;
}): string {
  const last4 = /\d{4}$/.exec(maskedNumber)?.[0];
  return last4 ? `${name}(${last4})` : name;
}
