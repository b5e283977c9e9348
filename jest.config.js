const { availableParallelism } = require("node:os");

const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "nativewind",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "pretendard",
  "supercluster",
  "kdbush",
];

function createProject({ displayName, platform, directories, setupFiles }) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.{ts,tsx}`),
    // Crawling node_modules and server/.venv would add seconds to every run.
    roots: ["<rootDir>/tests"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: setupFiles.map((name) => `<rootDir>/tests/support/${name}`),
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
      ...transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/empty-module.js",
      "^@/(.*)$": "<rootDir>/$1",
    },
  };
}

module.exports = {
  testTimeout: 180_000,
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createProject({
      displayName: "logic",
      platform: "ios",
      directories: ["lib", "stores", "scripts"],
      setupFiles: ["setup-runtime.js"],
    }),
    ...["ios", "android"].map((platform) =>
      createProject({
        displayName: platform,
        platform,
        directories: ["screens", "platform"],
        setupFiles: ["setup-runtime.js", "setup-screens.js"],
      }),
    ),
  ],
};
