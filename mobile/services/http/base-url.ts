/** The server's address is a build setting. `npm run phone` points it at the demo. */
export const baseUrl: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
