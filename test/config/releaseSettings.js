/** Well-formed settings of a Firebase project that does not exist. */
export const RELEASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "filaos-firebase-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "filaos-production",
  EXPO_PUBLIC_FUNCTIONS_URL: "https://functions.filaos.example.org",
};
