// A browser has no back button to listen to, and react-native-web reports each try as an error.
export default {
  addEventListener: () => ({ remove() {} }),
};
