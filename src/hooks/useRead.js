import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** `useQuery` for a screen: it rests while the screen is blurred, and catches up on return. */
export function useRead(queryKey, read, options) {
  const subscribed = useIsFocused();
  return useQuery({ queryKey, queryFn: () => read(), subscribed, ...options });
}
