import { AppShell, Text } from "@mantine/core";
import { useDidUpdate, useDisclosure } from "@mantine/hooks";
import { ErrorBoundary } from "react-error-boundary";
import { Compass } from "react-feather";
import { Route, Switch, useLocation } from "wouter";

import { ActionProvider, useAllowed } from "../actions/Actions.js";
import { refreshAll } from "../api/queries.js";
import { Customer } from "../pages/users/Customer.js";
import { Empty, Failed, Notice } from "../parts/states.js";
import { t } from "../texts.js";
import { Navigation } from "./Navigation.js";
import { PAGES } from "./pages.js";
import classes from "./shell.module.css";
import { TopBar } from "./TopBar.js";

function Broken({ error, resetErrorBoundary }) {
  return <Failed error={error} onRetry={resetErrorBoundary} />;
}

function Pages() {
  const [location] = useLocation();
  const pages = useAllowed(Object.values(PAGES).flat());

  useDidUpdate(() => {
    scrollTo(0, 0);
  }, [location]);

  return (
    <ErrorBoundary key={location} FallbackComponent={Broken}>
      <Switch>
        {pages.map(({ path, Page }) => (
          <Route key={path} path={path} component={Page} />
        ))}
        <Route path="/users/:user" component={Customer} />
        <Route>
          <Empty Icon={Compass} text={t("shell:noPage")} />
        </Route>
      </Switch>
    </ErrorBoundary>
  );
}

export function Shell({ isOffline }) {
  const [isNavigating, navigation] = useDisclosure();

  useDidUpdate(() => {
    if (!isOffline) refreshAll();
  }, [isOffline]);

  return (
    <ActionProvider>
      <AppShell
        layout="alt"
        header={{ height: 56 }}
        navbar={{
          width: 232,
          breakpoint: "sm",
          collapsed: { mobile: !isNavigating },
        }}
        padding={{ base: 16, lg: 28 }}
      >
        <AppShell.Navbar className={classes.navigation}>
          <Navigation onLeave={navigation.close} />
          <Text size="xs" c="dimmed" mt="auto" pt="md" px={10}>
            {t("shell:utc")}
          </Text>
        </AppShell.Navbar>

        <AppShell.Header className={classes.bar}>
          <TopBar onOpenNavigation={navigation.open} />
        </AppShell.Header>

        <AppShell.Main>
          <div className={classes.content}>
            {isOffline && (
              <Notice tone="bad" mb="md">
                {t("shell:offline")}
              </Notice>
            )}
            <Pages />
          </div>
        </AppShell.Main>
      </AppShell>
    </ActionProvider>
  );
}
