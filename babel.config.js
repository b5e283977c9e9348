module.exports = (api) => ({
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  // Metro implements require.context; Jest needs the plugin.
  plugins: api.env("test") ? ["require-context-hook"] : [],
});
