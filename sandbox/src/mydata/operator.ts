/** The one MyData operator that the sandbox's portal has registered. */
export const OPERATOR = {
  orgCode: 'ZM00000000',
  clientId: 'sandboxClient',
  clientSecret: 'sandboxSecret',
} as const;
