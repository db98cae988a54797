module.exports = {
  name: "Sopan preview",
  slug: "sopan-preview",
  version: require("../package.json").version,
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: "../assets/splash.png" },
};
