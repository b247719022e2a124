export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';
export const FAKE_GOOGLE_URL = process.env.EXPO_PUBLIC_FAKE_GOOGLE_URL ?? 'http://localhost:8001';
