import "./theme/base.css";

import { MantineProvider } from "@mantine/core";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { Route, Router, Switch } from "wouter";

import { queryClient } from "./api/queries.js";
import { Enrol } from "./shell/Enrol.js";
import { Gate } from "./shell/Gate.js";
import { chooseLanguage } from "./texts.js";
import { resolveVariables, theme } from "./theme/theme.js";

const { nonce } = document.querySelector("meta[name=style-nonce]");

chooseLanguage();

createRoot(document.getElementById("root")).render(
  <MantineProvider
    theme={theme}
    defaultColorScheme="auto"
    cssVariablesResolver={resolveVariables}
    getStyleNonce={() => nonce}
  >
    <QueryClientProvider client={queryClient}>
      <Notifications position="bottom-center" limit={3} />
      <Router base="/console">
        <Switch>
          <Route path="/enrol" component={Enrol} />
          <Route component={Gate} />
        </Switch>
      </Router>
    </QueryClientProvider>
  </MantineProvider>,
);
