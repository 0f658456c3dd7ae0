// Expo CLI and Metro call Promise.withResolvers, which Node 20 lacks, on every reload of the app.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) => {
    resolvers.resolve = resolve;
    resolvers.reject = reject;
  });
  return resolvers;
};
