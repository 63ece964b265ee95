export const screens = [];
export const signedInScreens = [];
