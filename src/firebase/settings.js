// Expo replaces these expressions with the build's settings; see .env.example.
export const firebaseSettings = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  functionsUrl: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
};
