function createEmitter() {
  const listeners = new Set<(value: boolean) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createFakeNetwork() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline(value) {
      isOnline = value;
      emitter.emit(isOnline);
    },
  };
}

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  return { subscribe, setForeground: emit };
}
