import Toast from "react-native-simple-toast";

/** For confirmations. A refusal belongs in its form, where it stays to be read. */
export const showToast = (message) => Toast.show(message, Toast.LONG);
