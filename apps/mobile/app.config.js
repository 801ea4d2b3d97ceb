const createAppConfig = require("./config/createAppConfig");

const apiUrl = process.env.API_URL;
const publicUrl = process.env.PUBLIC_URL ?? apiUrl;
if (!apiUrl) {
  throw new Error("API_URL must be set to the server's origin, such as https://api.example.com");
}

const config = createAppConfig({ applicationId: "app.palmares", assetDirectory: "./assets" });

module.exports = {
  ...config,
  experiments: { ...config.experiments, typedRoutes: true },
  extra: { apiUrl, publicUrl },
};
