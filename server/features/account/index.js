export const accountFeature = () => ({ routes: [] });
