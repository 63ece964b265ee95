import "./browserPhone";
import "../../index";
import { AppRegistry } from "react-native";
import { name } from "../../app.json";
import { openScreen } from "../../src/routes";
import { preferencesChanged, store } from "../../src/store";

// Screenshots change the language without leaving their screen.
window.chooseLanguage = (language) =>
  store.dispatch(preferencesChanged({ language }));

// Benchmarks open a screen without the cost of the way to it.
window.openScreen = openScreen;

// A phone has its fonts before the first frame, so text is never measured in another face.
Promise.all(Array.from(document.fonts, (font) => font.load())).then(() =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById("root"),
  }),
);
