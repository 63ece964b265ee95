/**
 * Lets this process and one other call each other's `handlers` over their channel. `here` and `there` name the two
 * ends. A call that fails, or whose process has ended, gives undefined.
 */
export function connectCalls({ channel, log }, { here, there }, handlers) {
  const resolvers = new Map();
  let callCount = 0;
  let isClosed = false;

  async function answer({ id, name, values }) {
    let result;
    try {
      result = await handlers[name](...values);
    } catch (err) {
      log.error({ err, call: name }, "Call failed");
    }

    channel.send(`calls.${there}`, { id, result });
  }

  function settle({ id, result }) {
    resolvers.get(id)(result);
    resolvers.delete(id);
  }

  const stopListening = channel.listen(`calls.${here}`, (message) =>
    message.name ? answer(message) : settle(message),
  );

  return {
    async call(name, ...values) {
      if (isClosed) return undefined;

      const id = (callCount += 1);
      channel.send(`calls.${there}`, { id, name, values });
      return new Promise((resolve) => resolvers.set(id, resolve));
    },

    close() {
      isClosed = true;
      stopListening();
      for (const id of resolvers.keys()) settle({ id });
    },
  };
}

export const endsOf = (childPid) => ({
  child: `child.${childPid}`,
  parent: `parent.${childPid}`,
});

/** Gives undefined if the promise takes longer. */
export function within(limitMs, promise) {
  let timer;
  const limit = new Promise(
    (resolve) => (timer = setTimeout(resolve, limitMs)),
  );

  return Promise.race([promise, limit]).finally(() => clearTimeout(timer));
}
