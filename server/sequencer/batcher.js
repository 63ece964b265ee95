import { setImmediate as endOfTurn } from "node:timers/promises";

/**
 * Gives a function that queues a task and promises its outcome. Tasks are worked off in order, one batch at a
 * time, and whatever arrives during a batch makes up the next.
 *
 * `work(tasks)` sets each task's `result` or `refusal`. If it throws, they all fail.
 */
export function createBatcher(work, maxSize = () => Infinity) {
  const queue = [];
  let isWorking = false;

  async function settle(tasks) {
    try {
      await work(tasks);
    } catch (error) {
      for (const task of tasks) task.refusal = error;
    }

    for (const { result, refusal, resolve, reject } of tasks) {
      if (refusal) reject(refusal);
      else resolve(result);
    }
  }

  async function workOffQueue() {
    isWorking = true;

    // The other requests that were read in this turn of the event loop join the first.
    await endOfTurn();
    while (queue.length > 0) await settle(queue.splice(0, maxSize()));

    isWorking = false;
  }

  return (task) =>
    new Promise((resolve, reject) => {
      task.resolve = resolve;
      task.reject = reject;
      queue.push(task);
      if (!isWorking) workOffQueue();
    });
}
