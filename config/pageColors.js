// The page backgrounds of src/theme/. public/index.html repeats them.
export const PAGE_COLORS = { light: "#f8fafc", dark: "#020617" };
