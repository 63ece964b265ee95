import { Text } from "../basics/Text";

export const FieldError = ({ message }) =>
  Boolean(message) && (
    <Text role="alert" aria-live="polite" variant="caption" color="downText">
      {message}
    </Text>
  );
