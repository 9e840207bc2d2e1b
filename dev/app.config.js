const { expo } = require("../app.json");

// Native builds come from the repository root. This project only serves and exports JavaScript.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, "web"],
  // "static" output breaks the SQLite worker.
  web: { output: "single" },
  // Route types are generated from the repository root.
  experiments: { ...expo.experiments, typedRoutes: false },
};
