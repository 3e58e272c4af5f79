const { getDefaultConfig } = require('expo/metro-config');

// The address is built into the app, so a build without it could only fail on a customer's phone.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's https address, and build again.");
}

// Metro's cache would otherwise keep the address of an earlier build.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: apiUrl };
