export const APP_SCHEME = "verbete";
