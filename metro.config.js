const { getDefaultConfig } = require("expo/metro-config")
const { withAppConfig } = require("./metro.shared")

module.exports = withAppConfig(getDefaultConfig(__dirname))
