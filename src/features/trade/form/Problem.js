import { Text } from "../../../shared/components";

export const Problem = ({ message }) =>
  Boolean(message) && (
    <Text role="alert" aria-live="polite" variant="caption" color="downText">
      {message}
    </Text>
  );
