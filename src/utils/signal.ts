import mitt from 'mitt';

/** One kind of event, whose `subscribe` returns the function that ends it. */
export interface Signal<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): () => void;
}

export function createSignal<Value>(): Signal<Value> {
  const emitter = mitt<{ event: Value }>();
  return {
    emit: value => emitter.emit('event', value),
    subscribe(listener) {
      emitter.on('event', listener);
      return () => emitter.off('event', listener);
    },
  };
}
