export { Icon } from "./basics/Icon";
export { Row } from "./basics/Row";
export { Text } from "./basics/Text";
export { Touchable } from "./basics/Touchable";
export { useSpoken } from "./basics/useSpoken";

export { Dropdown, OptionDropdown } from "./choosers/Dropdown";
export { OptionSheet } from "./choosers/OptionSheet";
export { SelectField } from "./choosers/SelectField";

export { SwapCard, SwapEnd } from "./choosers/SwapCard";
export { Button } from "./controls/Button";
export { Checkbox } from "./controls/Checkbox";
export { Chips } from "./controls/Chips";
export { CopyButton } from "./controls/CopyButton";
export { IconButton } from "./controls/IconButton";
export { OptionStrip } from "./controls/OptionStrip";
export { Slider } from "./controls/Slider";
export { Switch } from "./controls/Switch";
export { TextLink } from "./controls/TextLink";
export { TextTabs } from "./controls/TextTabs";

export { AmountRow } from "./display/AmountRow";
export { Avatar } from "./display/Avatar";
export { BigAmount } from "./display/BigAmount";
export { CoinIcon } from "./display/CoinIcon";
export { Figure, FigureRow } from "./display/Figure";
export { Hero } from "./display/Hero";
export { IconDisc, Logo } from "./display/IconDisc";
export { MenuRow } from "./display/MenuRow";
export { Notice } from "./display/Notice";
export { Point } from "./display/Point";
export { ProgressBar } from "./display/ProgressBar";
export { QrCode } from "./display/QrCode";
export { Requirement } from "./display/Requirement";
export { SeriesDot } from "./display/SeriesDot";
export { Shortcut } from "./display/Shortcut";
export { StatTile } from "./display/StatTile";
export { Tag } from "./display/Tag";
export { ValueCard } from "./display/ValueCard";
export { ValueRow } from "./display/ValueRow";

export { Drawing } from "./drawings/Drawing";

export { AmountField, useAmountProblem } from "./fields/AmountField";
export { BareInput } from "./fields/BareInput";
export { CodeField } from "./fields/CodeField";
export { FieldError } from "./fields/FieldError";
export { FieldFrame, useFieldBox } from "./fields/FieldFrame";
export { SearchField } from "./fields/SearchField";
export { TextField } from "./fields/TextField";

export { Card } from "./layout/Card";
export { DetailPage } from "./layout/DetailPage";
export { Divider } from "./layout/Divider";
export { GradualList } from "./layout/GradualList";
export { ListCell } from "./layout/ListCell";
export { Header } from "./layout/Header";
export { IdlePart } from "./layout/IdlePart";
export { Page } from "./layout/Page";
export { AboveTabBarContext, PageBody } from "./layout/PageBody";
export { PageFrame } from "./layout/PageFrame";
export { Section } from "./layout/Section";
export { TabPages } from "./layout/TabPages";

export { Dialog } from "./overlays/Dialog";
export { OverlaysHiddenContext } from "./overlays/OverlayTurn";
export { Sheet } from "./overlays/Sheet";

export { EmptyState } from "./states/EmptyState";
export { NoMatches } from "./states/NoMatches";
export { QueryList } from "./states/QueryList";
export { QueryView } from "./states/QueryView";
export { Skeleton } from "./states/Skeleton";
export { SkeletonRows } from "./states/SkeletonRows";
