import { createContext } from "react";

/**
 * What a text input and the page or overlay around it tell each other.
 *
 * - `isOpening`: the overlay's window does not show yet, and Android would raise no keyboard for it
 * - `onFieldFocus(input)` and `field`: the input that the page keeps clear of the keyboard
 */
export const FieldHost = createContext({});
