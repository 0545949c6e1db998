export const SERVER_ADDRESS: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000';
