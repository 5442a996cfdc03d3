import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

// The project and the services' addresses come from the process environment.
const app = initializeApp();

export const adminAuth = getAuth(app);
export const firestore = getFirestore(app);
