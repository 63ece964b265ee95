/** Who listens to what. A subscription is `{ client, isActive }`; a topic without any is forgotten. */
export class Audiences {
  #byTopic = new Map();

  get isEmpty() {
    return this.#byTopic.size === 0;
  }

  has(topic) {
    return this.#byTopic.has(topic);
  }

  of(topic) {
    return [...(this.#byTopic.get(topic) ?? [])];
  }

  /** Gives the function that ends the subscription. */
  join(topic, client) {
    const subscription = { client, isActive: true };
    const audience = this.#byTopic.get(topic) ?? new Set();
    this.#byTopic.set(topic, audience.add(subscription));

    return () => {
      subscription.isActive = false;
      audience.delete(subscription);
      if (audience.size === 0) this.#byTopic.delete(topic);
    };
  }
}
