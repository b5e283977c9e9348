const zustand = jest.requireActual("zustand");

const transientStores = [];

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  if (!store.persist) transientStores.push(store);
  return store;
}

module.exports = {
  ...zustand,
  create: (initializer) => (initializer ? createTrackedStore(initializer) : createTrackedStore),
  resetTransientStores() {
    for (const store of transientStores) store.setState(store.getInitialState(), true);
  },
};
