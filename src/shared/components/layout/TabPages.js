import { useWindowDimensions } from "react-native";
import { TabView } from "react-native-tab-view";

import { gutter } from "../../../theme";
import { TextTabs } from "../controls/TextTabs";

/** Text tabs over pages that swipe. A page is first drawn when it is first shown. */
export const TabPages = ({ pages, value, onChange, small }) => {
  const { width } = useWindowDimensions();
  const indexOf = (key) => pages.findIndex((page) => page.value === key);

  return (
    <TabView
      lazy
      initialLayout={{ width }}
      navigationState={{
        index: indexOf(value),
        routes: pages.map((page) => ({ key: page.value })),
      }}
      onIndexChange={(index) => onChange(pages[index].value)}
      renderScene={({ route }) => pages[indexOf(route.key)].render()}
      renderTabBar={() => (
        <TextTabs
          divider
          options={pages}
          value={value}
          onChange={onChange}
          small={small}
          inset={gutter.list}
        />
      )}
    />
  );
};
