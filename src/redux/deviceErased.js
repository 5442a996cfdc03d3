import { createAction } from "@reduxjs/toolkit";

/** Dispatched by "Erase my data". Each slice that holds the resident's data resets on it. */
export const deviceErased = createAction("device/erased");
