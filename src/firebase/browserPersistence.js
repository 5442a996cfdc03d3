export { browserLocalPersistence as browserPersistence } from "firebase/auth";
