import { AppRegistry } from "react-native";

import { name } from "./app.json";
import App from "./src/App";
import { startCrashReports } from "./src/services/crashReports/reporter";

startCrashReports();

// Metro drops this branch from a release before it looks for the file.
const pushService = __DEV__
  ? require("./dev/app/push").localPushService
  : undefined;

const Tare = () => <App pushService={pushService} />;

AppRegistry.registerComponent(name, () => Tare);
