export const BASEMAP_PALETTES = {
  light: {
    water: "#a9d7ef",
    shallows: "#bde2f4",
    land: "#cde6c4",
    town: "#f0ede4",
    streetCasing: "#d3cdbf",
    street: "#ffffff",
    station: "#ffffff",
    label: "#59606b",
    halo: "#f9f8f4",
    user: "#1a73e8",
  },
  dark: {
    water: "#0c2742",
    shallows: "#113050",
    land: "#1d372d",
    town: "#282e36",
    streetCasing: "#1c2026",
    street: "#454e5a",
    station: "#1a1e24",
    label: "#a6b0bd",
    halo: "#1a1e24",
    user: "#5ba3ff",
  },
};

export type BasemapPalette = typeof BASEMAP_PALETTES.light;
