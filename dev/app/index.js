import "./browserPhone";
import "../../index";
import { AppRegistry } from "react-native";
import { name } from "../../app.json";
import { openScreen } from "../../src/routes";
import { preferencesChanged, sheetOpened, store } from "../../src/store";

// Screenshots change the language without leaving their screen, so a review that the change closes is put back.
window.chooseLanguage = (language) => {
  const { sheets } = store.getState();
  store.dispatch(preferencesChanged({ language }));

  for (const [sheetName, sheet] of Object.entries(sheets)) {
    const payload = { ...sheet, name: sheetName };
    if (!store.getState().sheets[sheetName])
      store.dispatch({ type: sheetOpened.type, payload });
  }
};

// Benchmarks open a screen without the cost of the way to it.
window.openScreen = openScreen;

// A phone has its fonts before the first frame, so text is never measured in another face.
Promise.all(Array.from(document.fonts, (font) => font.load())).then(() =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById("root"),
  }),
);
