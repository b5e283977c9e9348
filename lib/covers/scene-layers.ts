import type { Layer } from "@/lib/covers/layers";
import type { CoverMotif } from "@/lib/covers/motifs";
import { drawBakery, drawCafe, drawIcedDrinks, drawTeahouse } from "@/lib/covers/scenes/cafes";
import { drawChinatown, drawHwaseong, drawSongdo } from "@/lib/covers/scenes/capital-area";
import {
  drawBeach,
  drawCove,
  drawHarbor,
  drawIsland,
  drawLighthouse,
  drawSurf,
} from "@/lib/covers/scenes/coast";
import { drawJars, drawRestaurant, drawSauna } from "@/lib/covers/scenes/courtyards";
import { drawExpoBridge, drawHanbitTower } from "@/lib/covers/scenes/daejeon";
import {
  drawBanchan,
  drawDumplings,
  drawFish,
  drawFood,
  drawGrill,
  drawNoodles,
  drawSeafood,
  drawStew,
} from "@/lib/covers/scenes/dining";
import {
  drawGyeongpo,
  drawJeongdongjin,
  drawNaksansa,
  drawUlsanbawi,
} from "@/lib/covers/scenes/gangwon";
import { drawChurch, drawHeritage, drawTomb } from "@/lib/covers/scenes/heritage";
import {
  drawFortress,
  drawHanok,
  drawPagoda,
  drawPalace,
  drawTemple,
} from "@/lib/covers/scenes/historic";
import {
  drawAquarium,
  drawEntertainment,
  drawSpa,
  drawThemePark,
  drawTickets,
} from "@/lib/covers/scenes/leisure";
import {
  drawCableCar,
  drawHilltop,
  drawLookout,
  drawMountain,
  drawTrail,
  drawViewpoint,
  drawWaterfall,
} from "@/lib/covers/scenes/mountains";
import {
  drawCeramics,
  drawGallery,
  drawLibrary,
  drawMuseum,
  drawPaintings,
  drawRelics,
  drawScience,
  drawSculpture,
} from "@/lib/covers/scenes/museums";
import {
  drawFlowerField,
  drawForest,
  drawGarden,
  drawLake,
  drawPark,
  drawPicnic,
  drawWaterside,
} from "@/lib/covers/scenes/parks";
import {
  drawDdp,
  drawGwanghwamun,
  drawLotteTower,
  drawSeoulTower,
} from "@/lib/covers/scenes/seoul";
import {
  drawDaewangam,
  drawGamcheon,
  drawGwanganBridge,
  drawWhale,
} from "@/lib/covers/scenes/southeast";
import {
  drawCafeTerrace,
  drawMarket,
  drawMarketArcade,
  drawNeighborhood,
  drawShopping,
  drawShoppingStreet,
} from "@/lib/covers/scenes/streets";
import { drawAirport, drawCoach, drawLuggage, drawTrain } from "@/lib/covers/scenes/transport";

const SCENES: Record<CoverMotif, () => Layer[]> = {
  palace: drawPalace,
  temple: drawTemple,
  pagoda: drawPagoda,
  hanok: drawHanok,
  fortress: drawFortress,
  heritage: drawHeritage,
  tomb: drawTomb,
  church: drawChurch,
  museum: drawMuseum,
  ceramics: drawCeramics,
  gallery: drawGallery,
  paintings: drawPaintings,
  sculpture: drawSculpture,
  relics: drawRelics,
  library: drawLibrary,
  science: drawScience,
  market: drawMarket,
  "market-arcade": drawMarketArcade,
  shopping: drawShopping,
  "shopping-street": drawShoppingStreet,
  neighborhood: drawNeighborhood,
  food: drawFood,
  noodles: drawNoodles,
  stew: drawStew,
  grill: drawGrill,
  seafood: drawSeafood,
  fish: drawFish,
  dumplings: drawDumplings,
  banchan: drawBanchan,
  restaurant: drawRestaurant,
  jars: drawJars,
  bakery: drawBakery,
  cafe: drawCafe,
  "cafe-terrace": drawCafeTerrace,
  teahouse: drawTeahouse,
  "iced-drinks": drawIcedDrinks,
  park: drawPark,
  picnic: drawPicnic,
  forest: drawForest,
  garden: drawGarden,
  "flower-field": drawFlowerField,
  waterside: drawWaterside,
  lake: drawLake,
  beach: drawBeach,
  cove: drawCove,
  surf: drawSurf,
  harbor: drawHarbor,
  lighthouse: drawLighthouse,
  island: drawIsland,
  mountain: drawMountain,
  trail: drawTrail,
  hilltop: drawHilltop,
  waterfall: drawWaterfall,
  viewpoint: drawViewpoint,
  lookout: drawLookout,
  "cable-car": drawCableCar,
  "theme-park": drawThemePark,
  entertainment: drawEntertainment,
  tickets: drawTickets,
  aquarium: drawAquarium,
  spa: drawSpa,
  sauna: drawSauna,
  airport: drawAirport,
  train: drawTrain,
  coach: drawCoach,
  luggage: drawLuggage,
  gwanghwamun: drawGwanghwamun,
  "seoul-tower": drawSeoulTower,
  "lotte-tower": drawLotteTower,
  ddp: drawDdp,
  "gwangan-bridge": drawGwanganBridge,
  gamcheon: drawGamcheon,
  hwaseong: drawHwaseong,
  chinatown: drawChinatown,
  songdo: drawSongdo,
  "expo-bridge": drawExpoBridge,
  "hanbit-tower": drawHanbitTower,
  whale: drawWhale,
  daewangam: drawDaewangam,
  naksansa: drawNaksansa,
  gyeongpo: drawGyeongpo,
  jeongdongjin: drawJeongdongjin,
  ulsanbawi: drawUlsanbawi,
};

const layerCache = new Map<CoverMotif, readonly Layer[]>();

/** Builds a scene on first use, so app startup computes no path data. */
export function getSceneLayers(motif: CoverMotif): readonly Layer[] {
  const layers = layerCache.get(motif) ?? SCENES[motif]();
  layerCache.set(motif, layers);
  return layers;
}
