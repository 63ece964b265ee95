import { Text } from "../basics/Text";
import { useSpoken } from "../basics/useSpoken";

export const FieldError = ({ message }) => {
  useSpoken(message);

  return (
    Boolean(message) && (
      <Text role="alert" variant="caption" color="downText">
        {message}
      </Text>
    )
  );
};
