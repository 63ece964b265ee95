import "./browserPhone";
import "../../index";
import { AppRegistry } from "react-native";
import { name } from "../../app.json";

// A phone has its fonts before the first frame, so text is never measured in another face.
Promise.all(Array.from(document.fonts, (font) => font.load())).then(() =>
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById("root"),
  }),
);
