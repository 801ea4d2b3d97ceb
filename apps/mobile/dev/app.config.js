const createAppConfig = require("../config/createAppConfig");

const config = createAppConfig({ applicationId: "app.palmares.dev", assetDirectory: "../assets" });

module.exports = {
  ...config,
  name: "Palmarés Dev",
  platforms: [...config.platforms, "web"],
  web: { output: "single" },
};
