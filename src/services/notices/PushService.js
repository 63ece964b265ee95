/**
 * How the app reaches the phone's notifications. A build passes its own version to `App`;
 * without one, notices show inside the app only.
 *
 * @typedef {object} PushService
 * @property {() => Promise<void>} register
 *   Asks for permission and gets ready to show notifications. Called after each sign-in.
 * @property {(callback: (message: { title: string, body: string, data?: object }) => void) => () => void} onMessage
 *   Calls back when the user opens a notification. Returns the function that stops it.
 * @property {(title: string, body: string, data?: object) => Promise<void>} showLocal
 *   Raises a notification now. `data` holds strings, and comes back when it is opened.
 */

/** @type {PushService} */
export const NO_PUSH_SERVICE = {
  register: async () => {},
  onMessage: () => () => {},
  showLocal: async () => {},
};
